import type { BadgeCode } from '@journal/domain/badges';
import type { Member } from '@journal/domain/documents';
import { levelAt, type Level } from '@journal/domain/levels';
import { isEqual } from 'es-toolkit/predicate';
import { z } from 'zod';
import { totalMinOf } from '../../store/minutes.ts';
import { defineSetting, readSetting } from '../../store/settings.ts';
import type { Writer } from '../../store/writer.ts';
import { awardBadges } from './award-badges.ts';

/** What a member has gained since this phone last looked. */
export type GrowthNews = { name: string; level: Level | null; badgeCodes: BadgeCode[] };

const standingSchema = z.object({ levelFromMin: z.number(), badgeCodes: z.array(z.string()) });
const NEW_MEMBER: z.infer<typeof standingSchema> = { levelFromMin: 0, badgeCodes: [] };

/** Each member's level and badges as this phone last saw them, by member id. Null until it first looks. */
const SEEN_STANDINGS = defineSetting('seenStandings', z.record(z.string(), standingSchema).nullable(), null);

/** Awards these members' badges, and says what is new. The first time nothing is: the journal came like that. */
export async function judgeGrowth(writer: Writer, members: readonly Member[]): Promise<GrowthNews[]> {
  const seen = await readSetting(writer.db, SEEN_STANDINGS);
  const standings = { ...seen };
  const news: GrowthNews[] = [];

  for (const { id, name } of members) {
    const before = standings[id] ?? NEW_MEMBER;
    const level = levelAt(await totalMinOf(writer.db, id));
    const badgeCodes = await awardBadges(writer, id);

    standings[id] = { levelFromMin: level.fromMin, badgeCodes };
    news.push({
      name,
      level: level.fromMin > before.levelFromMin ? level : null,
      badgeCodes: badgeCodes.filter((code) => !before.badgeCodes.includes(code)),
    });
  }

  if (!isEqual(standings, seen)) await writer.saveSetting(SEEN_STANDINGS, standings);
  return seen ? news.filter(({ level, badgeCodes }) => level || badgeCodes.length > 0) : [];
}
