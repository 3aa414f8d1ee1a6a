import { sumBy } from 'es-toolkit/math';
import type { Day } from '../days.ts';
import { READING_MODES, type ReadingMode } from '../documents.ts';
import { withPercents } from './percents.ts';
import { monthsIn, type Period } from './periods.ts';

/** `month` is its first day, here and below. */
export type ModeMinutes = { month: Day; mode: ReadingMode; minutes: number };

export type ModeMonth = {
  month: Day;
  minutes: number;
  /** In the order of READING_MODES. */
  shares: { mode: ReadingMode; minutes: number; percent: number }[];
  /** The share in which the child did the reading. */
  ownPercent: number;
};

const OWN_MODES: ReadingMode[] = ['read-back', 'alone'];

/** How a child read in each month of a period. */
export function modesByMonth(period: Period, rows: readonly ModeMinutes[]): ModeMonth[] {
  return monthsIn(period).map(({ from: month }) => {
    const ofMonth = rows.filter((row) => row.month === month);
    const shares = withPercents(
      READING_MODES.map((mode) => ({ mode, minutes: ofMonth.find((row) => row.mode === mode)?.minutes ?? 0 })),
    );
    const ownShares = shares.filter(({ mode }) => OWN_MODES.includes(mode));

    return {
      month,
      minutes: sumBy(shares, ({ minutes }) => minutes),
      shares,
      ownPercent: sumBy(ownShares, ({ percent }) => percent),
    };
  });
}
