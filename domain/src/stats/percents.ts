import { orderBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';

/** Whole percents that add up to 100: the parts that lost most in rounding down get what is left over. */
export function withPercents<Part extends { minutes: number }>(parts: readonly Part[]): (Part & { percent: number })[] {
  const totalMin = sumBy(parts, ({ minutes }) => minutes);
  if (totalMin === 0) return parts.map((part) => ({ ...part, percent: 0 }));

  const shares = parts.map((part) => ({ ...part, percent: Math.floor((100 * part.minutes) / totalMin) }));
  const leftOver = 100 - sumBy(shares, ({ percent }) => percent);
  const byLoss = orderBy(shares, [({ minutes }) => (100 * minutes) % totalMin], ['desc']);
  for (const share of byLoss.slice(0, leftOver)) share.percent += 1;
  return shares;
}
