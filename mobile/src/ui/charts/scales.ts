/** An axis from zero to `top`, with a label at the top, in the middle and at the foot. */
export type Scale = { top: number; labels: string[] };

export const PERCENT_SCALE: Scale = { top: 100, labels: ['100%', '50%', '0'] };

const MOST_SHOWN_IN_MINUTES = 180;

export function minutesScale(minutes: readonly number[]): Scale {
  const most = Math.max(1, ...minutes);
  if (most <= MOST_SHOWN_IN_MINUTES) {
    const top = roundUp(most, 10);
    return { top, labels: [`${top} min`, `${top / 2} min`, '0'] };
  }

  const hours = roundUp(most / 60, 2);
  return { top: hours * 60, labels: [`${hours} h`, `${hours / 2} h`, '0'] };
}

export function countScale(counts: readonly number[]): Scale {
  const top = roundUp(Math.max(1, ...counts), 2);
  return { top, labels: [`${top}`, `${top / 2}`, '0'] };
}

function roundUp(value: number, step: number): number {
  return Math.ceil(value / step) * step;
}
