import type { BadgeCode } from '@journal/domain/badges';
import type { BadgeKind, BadgeRank } from './art/drawings/badges.ts';

type BadgeWords = {
  name: string;
  /** Under a medal. */
  short: string;
  /** What was done to earn it. */
  sentence: string;
  /** What is still to do, where `sentence` does not read that way too. */
  goal?: string;
  kind: BadgeKind;
  rank: BadgeRank;
};

export const BADGE_WORDS: Record<BadgeCode, BadgeWords> = {
  STREAK_3: { name: 'Little Spark', short: '3-day streak', sentence: 'Read 3 days in a row', kind: 'streak', rank: 1 },
  STREAK_7: { name: 'Bright Week', short: '7-day streak', sentence: 'Read 7 days in a row', kind: 'streak', rank: 2 },
  STREAK_30: { name: 'Bonfire', short: '30-day streak', sentence: 'Read 30 days in a row', kind: 'streak', rank: 3 },
  TIME_10H: { name: 'Story Time', short: '10 hours', sentence: 'Read for 10 hours', kind: 'time', rank: 1 },
  TIME_50H: { name: 'Lost in a Book', short: '50 hours', sentence: 'Read for 50 hours', kind: 'time', rank: 2 },
  EXCERPT_1: {
    name: 'First Keepsake',
    short: '1 excerpt',
    sentence: '1 excerpt saved',
    goal: 'Save an excerpt',
    kind: 'excerpts',
    rank: 1,
  },
  EXCERPT_20: {
    name: 'Word Collector',
    short: '20 excerpts',
    sentence: '20 excerpts saved',
    goal: 'Save 20 excerpts',
    kind: 'excerpts',
    rank: 2,
  },
  CHECKIN_10: {
    name: 'Page Turner',
    short: '10 check-ins',
    sentence: '10 check-ins made',
    goal: 'Make 10 check-ins',
    kind: 'check-ins',
    rank: 1,
  },
  CHECKIN_100: {
    name: 'Bookworm',
    short: '100 check-ins',
    sentence: '100 check-ins made',
    goal: 'Make 100 check-ins',
    kind: 'check-ins',
    rank: 2,
  },
};
