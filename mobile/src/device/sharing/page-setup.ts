import type { FilePrintOptions } from 'expo-print';

// In points, of which an inch has 72.
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
const MARGIN = 40;

const LETTER_REGIONS = ['US', 'CA', 'MX', 'PR', 'BZ', 'CL', 'CO', 'CR', 'GT', 'NI', 'PA', 'PH', 'SV', 'VE'];

/** iOS takes its margins as an option, and Android only from the page's own style. */
export function pageSetup(html: string, region: string | null, platform: string): FilePrintOptions {
  const paper = LETTER_REGIONS.includes(region ?? '') ? LETTER : A4;
  if (platform === 'android') return { ...paper, html: `${html}<style>@page { margin: ${MARGIN}pt }</style>` };

  return { ...paper, html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } };
}
