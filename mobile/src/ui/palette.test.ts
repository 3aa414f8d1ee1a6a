import { contrast } from '../../test/contrast.ts';
import { DARK, LIGHT } from './palette.ts';

describe.each(Object.entries({ light: LIGHT, dark: DARK }))('the %s theme', (_, colors) => {
  function leastContrast(color: string) {
    return Math.min(...[colors.background, colors.surface, colors.sunken].map((ground) => contrast(color, ground)));
  }

  test.each(['text', 'muted', 'primary', 'accent', 'danger'])('%s text reaches 4.5:1 on every ground', (name) => {
    expect(leastContrast(colors[name])).toBeGreaterThanOrEqual(4.5);
  });

  test.each(['outline', 'growth'])('%s shapes reach 3:1 on every ground', (name) => {
    expect(leastContrast(colors[name])).toBeGreaterThanOrEqual(3);
  });

  test.each([...new Set([colors.primary, ...colors.series])])('lettering on %s reaches 4.5:1', (fill) => {
    expect(contrast(colors.onPrimary, fill)).toBeGreaterThanOrEqual(4.5);
  });
});
