import type { BadgeCode } from '@journal/domain/badges';
import type { BadgeKind, BadgeRank } from './art/drawings/badges.ts';

/** The `sentence` reads both as what to do and as what was done. */
export type BadgeWords = { name: string; sentence: string; kind: BadgeKind; rank: BadgeRank };

export const BADGE_WORDS: Record<BadgeCode, BadgeWords> = {
  STREAK_3: { name: 'Little Spark', sentence: 'Read 3 days in a row', kind: 'streak', rank: 1 },
  STREAK_7: { name: 'Bright Week', sentence: 'Read 7 days in a row', kind: 'streak', rank: 2 },
  STREAK_30: { name: 'Bonfire', sentence: 'Read 30 days in a row', kind: 'streak', rank: 3 },
  TIME_10H: { name: 'Story Time', sentence: 'Read for 10 hours', kind: 'time', rank: 1 },
  TIME_50H: { name: 'Lost in a Book', sentence: 'Read for 50 hours', kind: 'time', rank: 2 },
  EXCERPT_1: { name: 'First Keepsake', sentence: '1 excerpt saved', kind: 'excerpts', rank: 1 },
  EXCERPT_20: { name: 'Word Collector', sentence: '20 excerpts saved', kind: 'excerpts', rank: 2 },
  CHECKIN_10: { name: 'Page Turner', sentence: '10 check-ins made', kind: 'check-ins', rank: 1 },
  CHECKIN_100: { name: 'Bookworm', sentence: '100 check-ins made', kind: 'check-ins', rank: 2 },
};
