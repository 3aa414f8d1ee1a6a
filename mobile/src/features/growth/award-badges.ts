import { BADGES, type BadgeCode, type BadgeRule } from '@journal/domain/badges';
import { toIso } from '@journal/domain/days';
import { badgeId } from '@journal/domain/documents';
import { dayStreakReached } from '@journal/domain/streaks';
import { groupBy } from 'es-toolkit/array';
import { listEarnedBadges } from '../../store/badges.ts';
import { readingThatReached } from '../../store/journey.ts';
import { readingDaysOf } from '../../store/streaks.ts';
import type { Database } from '../../store/tables.ts';
import type { Writer } from '../../store/writer.ts';

/** Each kind's badges, the easiest first. */
const LADDERS = Object.values(groupBy(BADGES, ({ kind }) => kind));

/** Awards what a member's history has earned, and never takes a badge back. Resolves to all that they now have. */
export async function awardBadges(writer: Writer, memberId: string): Promise<BadgeCode[]> {
  const codes = (await listEarnedBadges(writer.db, memberId)).map(({ code }) => code);

  for (const ladder of LADDERS) {
    for (const rule of ladder.filter(({ code }) => !codes.includes(code))) {
      const earnedMs = await earnedMsOf(writer.db, memberId, rule);
      if (earnedMs === undefined) break;

      const fields = { memberId, code: rule.code, earnedAt: toIso(earnedMs) };
      await writer.put('badge', [{ id: badgeId(memberId, rule.code), fields }], { automatic: true });
      codes.push(rule.code);
    }
  }
  return codes;
}

/** The start of the check-in, or the saving of the excerpt, that reached the target. Every phone finds the same. */
async function earnedMsOf(db: Database, memberId: string, { kind, target }: BadgeRule): Promise<number | undefined> {
  const readings = db
    .selectFrom('readings')
    .select('startMs')
    .where('memberId', '=', memberId)
    .orderBy('day')
    .orderBy('startMs')
    .limit(1);
  const excerpts = db
    .selectFrom('excerpts')
    .select('createdMs')
    .where('memberId', '=', memberId)
    .orderBy('createdMs')
    .limit(1);

  switch (kind) {
    case 'streak': {
      const day = dayStreakReached(await readingDaysOf(db, memberId), target);
      return day ? (await readings.where('day', '=', day).executeTakeFirst())?.startMs : undefined;
    }
    case 'time':
      return (await readingThatReached(db, memberId, target))?.startMs;
    case 'check-ins':
      return (await readings.offset(target - 1).executeTakeFirst())?.startMs;
    case 'excerpts':
      return (await excerpts.offset(target - 1).executeTakeFirst())?.createdMs;
  }
}
