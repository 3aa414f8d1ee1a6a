import { contrast } from '../../../../test/contrast.ts';
import { DARK, LIGHT } from '../../palette.ts';
import { PAINTS } from '../art-colors.ts';
import { CARD_BACKGROUNDS } from './cards.ts';

describe.each(CARD_BACKGROUNDS)('on the $label card', ({ design, scheme }) => {
  const palette = { light: LIGHT, dark: DARK }[scheme];

  test.each(['text', 'muted', 'primary', 'accent'])('the %s colour reaches 4.5:1', (color) => {
    expect(contrast(palette[color], PAINTS[design.ground][scheme])).toBeGreaterThanOrEqual(4.5);
  });
});
