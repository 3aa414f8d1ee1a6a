import type { BadgeCode } from '@journal/domain/badges';
import { LEVELS, type LevelName } from '@journal/domain/levels';
import { joinWithAnd, plural } from '@journal/domain/text';
import { uniqWith } from 'es-toolkit/array';
import { isEqual } from 'es-toolkit/predicate';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import type { GrowthNews } from './judge-growth.ts';

export type Announcement = { title: string; message: string; level?: LevelName; badgeCodes?: BadgeCode[] };

/** Levels first. Readers with the same news share an announcement, and so do a reader's badges, so the wait is short. */
export function announcementsOf(news: readonly GrowthNews[]): Announcement[] {
  const namesOf = (gained: (each: GrowthNews) => boolean): string =>
    joinWithAnd(news.filter(gained).map(({ name }) => name));

  const levels = LEVELS.filter((level) => news.some((each) => each.level === level));
  const badgeSets = uniqWith(
    news.map(({ badgeCodes }) => badgeCodes).filter((codes) => codes.length > 0),
    isEqual,
  );

  return [
    ...levels.map((level) => ({
      title: `${namesOf((each) => each.level === level)} reached ${level.name}!`,
      message: `That’s ${plural(level.fromMin / 60, 'hour')} of reading.`,
      level: level.name,
    })),
    ...badgeSets.map((codes) => {
      const names = namesOf((each) => isEqual(each.badgeCodes, codes));
      return announceBadges(names, codes);
    }),
  ];
}

function announceBadges(names: string, badgeCodes: BadgeCode[]): Announcement {
  const words = badgeCodes.map((code) => BADGE_WORDS[code]);
  const [first] = words;
  if (first && words.length === 1) {
    return { title: `${names} earned a badge!`, message: `${first.name} · ${first.sentence}`, badgeCodes };
  }

  const message = joinWithAnd(words.map(({ name }) => name));
  return { title: `${names} earned ${words.length} badges!`, message, badgeCodes };
}
