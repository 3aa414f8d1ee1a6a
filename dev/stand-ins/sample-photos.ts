import type { RecognisedLine } from '@journal/domain/paragraphs';
import type { TextRecognition } from '../../mobile/src/ports/camera.ts';

type Line = Required<RecognisedLine>;
export type SamplePhoto = { width: number; height: number; scenery: string; ink: string; lines: Line[] };

function line(text: string, left: number, top: number, width: number, height: number): Line {
  return { text, frame: { left, top, width, height } };
}

/** Edward Lear's poem of 1871, which is in the public domain. The cover and its publisher are made up. */
export const SAMPLE_COVER: SamplePhoto = {
  width: 840,
  height: 1_090,
  ink: '#fff6e0',
  scenery: `<rect width="840" height="1090" fill="#27356b"/>
    <circle cx="610" cy="560" r="96" fill="#ffd97a"/>
    <path d="M405 470 V730 H235Z M430 540 V730 H540Z" fill="#fff6e0"/>
    <path d="M200 750 H620 Q580 860 500 860 H320 Q240 860 200 750Z" fill="#8fbf5a"/>
    <path d="M0 840 Q105 790 210 840 T420 840 T630 840 T840 840 V1090 H0Z" fill="#2f6470"/>`,
  lines: [
    line('THE OWL AND', 110, 110, 620, 84),
    line('THE PUSSYCAT', 90, 210, 660, 84),
    line('Written by Edward Lear', 200, 350, 440, 40),
    line('Lamplight Press', 315, 980, 210, 28),
  ],
};

export const SAMPLE_PAGE: SamplePhoto = {
  width: 860,
  height: 1_130,
  ink: '#33261c',
  scenery: `<rect width="860" height="1130" fill="#f6eedc"/>
    <path d="M425 660 V830 H315Z M442 710 V830 H515Z" fill="#e0906a"/>
    <path d="M290 845 H570 Q545 915 490 915 H370 Q315 915 290 845Z" fill="#8fbf5a"/>
    <path d="M190 920 Q250 890 310 920 T430 920 T550 920 T670 920" fill="none" stroke="#35688f" stroke-width="8"/>`,
  lines: [
    line('The Owl and the Pussycat went to sea', 110, 220, 640, 38),
    line('in a beautiful pea-green boat. They', 110, 276, 640, 38),
    line('took some honey, and plenty of mon-', 110, 332, 640, 38),
    line('ey, wrapped up in a five-pound note.', 110, 388, 620, 38),
  ],
};

export function uriOfSample({ width, height, scenery, ink, lines }: SamplePhoto): string {
  const texts = lines.map(({ text, frame }) => {
    const place = `x="${frame.left}" y="${frame.top + frame.height}" font-size="${frame.height}"`;
    return `<text ${place} textLength="${frame.width}" lengthAdjust="spacingAndGlyphs">${text}</text>`;
  });
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 ${width} ${height}">
    ${scenery}<g font-family="Georgia, serif" fill="${ink}">${texts.join('')}</g></svg>`;

  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

/** It knows the two samples by their odd sizes, and finds no text in any other photo. */
export const browserTextRecognition: TextRecognition = {
  async recognize(photoUri) {
    const photo = Object.assign(new Image(), { src: photoUri });
    await photo.decode();

    const { width, height } = photo;
    const sample = [SAMPLE_COVER, SAMPLE_PAGE].find((known) => known.width === width && known.height === height);
    return { width, height, blocks: sample ? [{ lines: sample.lines }] : [] };
  },
};
