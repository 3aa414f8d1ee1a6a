/** A `target` is in its kind's unit: days in a row, minutes, excerpts or check-ins. */
export const BADGES = [
  { code: 'STREAK_3', kind: 'streak', target: 3 },
  { code: 'STREAK_7', kind: 'streak', target: 7 },
  { code: 'STREAK_30', kind: 'streak', target: 30 },
  { code: 'TIME_10H', kind: 'time', target: 10 * 60 },
  { code: 'TIME_50H', kind: 'time', target: 50 * 60 },
  { code: 'EXCERPT_1', kind: 'excerpts', target: 1 },
  { code: 'EXCERPT_20', kind: 'excerpts', target: 20 },
  { code: 'CHECKIN_10', kind: 'check-ins', target: 10 },
  { code: 'CHECKIN_100', kind: 'check-ins', target: 100 },
] as const;

export type BadgeRule = (typeof BADGES)[number];
export type BadgeCode = BadgeRule['code'];
