import { DARK, LIGHT } from '../../palette.ts';
import { PAINTS } from '../art-colors.ts';
import { CARD_BACKGROUNDS } from './cards.ts';

function luminance(hexColor) {
  const [red, green, blue] = [...Buffer.from(hexColor.slice(1), 'hex')]
    .map((byte) => byte / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(first, second) {
  const ratio = (luminance(first) + 0.05) / (luminance(second) + 0.05);
  return Math.max(ratio, 1 / ratio);
}

describe.each(CARD_BACKGROUNDS)('on the $label card', ({ design, scheme }) => {
  const palette = { light: LIGHT, dark: DARK }[scheme];

  test.each(['text', 'muted', 'primary', 'accent'])('the %s colour reaches 4.5:1', (color) => {
    expect(contrast(palette[color], PAINTS[design.ground][scheme])).toBeGreaterThanOrEqual(4.5);
  });
});
