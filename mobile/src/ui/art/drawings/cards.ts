import { BEDTIME } from './bedtime-card.ts';
import { LIBRARY } from './library-card.ts';
import { ORCHARD } from './orchard-card.ts';

/** `scheme` names the palette whose text colours are legible on the card. */
export const CARD_BACKGROUNDS = [
  { key: 'orchard', label: 'Orchard', scheme: 'light', design: ORCHARD },
  { key: 'library', label: 'Library', scheme: 'light', design: LIBRARY },
  { key: 'bedtime', label: 'Bedtime', scheme: 'dark', design: BEDTIME },
] as const;
