import { addDays, type Day } from '@journal/domain/days';
import { listEarnedBadges, type EarnedBadge } from '../../store/badges.ts';
import { minutesByDay, totalMinOf } from '../../store/minutes.ts';
import { currentPlanOf, type PlanStanding } from '../../store/plans.ts';
import { listReadings, type Reading } from '../../store/readings.ts';
import { currentStreakOf } from '../../store/streaks.ts';
import type { Database } from '../../store/tables.ts';

const RECENT_CHECK_IN_COUNT = 3;

/** How a member is getting on: what a parent sees of each child. */
export type Standing = { totalMin: number; todayMin: number; streakDays: number; plan: PlanStanding | null };

/** All that Home shows of one member. */
export type Overview = Standing & {
  /** The days with a check-in, far enough around today to fill this week whichever day it starts on. */
  nearbyDays: Day[];
  recent: Reading[];
  badges: EarnedBadge[];
};

export type Home = { overview: Overview; standingsByChild: Record<string, Standing> };

/** In one read, so that a parent's Home appears whole and nothing jumps. */
export async function readHome(db: Database, memberId: string, childIds: string[], today: Day): Promise<Home> {
  const standingsByChild: Home['standingsByChild'] = {};
  for (const childId of childIds) standingsByChild[childId] = await readStanding(db, childId, today);

  return { overview: await readOverview(db, memberId, today), standingsByChild };
}

export async function readOverview(db: Database, memberId: string, today: Day): Promise<Overview> {
  const nearby = await minutesByDay(db, memberId, { from: addDays(today, -6), to: addDays(today, 6) });

  return {
    ...(await readStanding(db, memberId, today)),
    nearbyDays: nearby.map(({ day }) => day),
    recent: await listReadings(db, memberId, { limit: RECENT_CHECK_IN_COUNT }),
    badges: await listEarnedBadges(db, memberId),
  };
}

async function readStanding(db: Database, memberId: string, today: Day): Promise<Standing> {
  const [ofToday] = await minutesByDay(db, memberId, { from: today, to: today });

  return {
    totalMin: await totalMinOf(db, memberId),
    todayMin: ofToday?.minutes ?? 0,
    streakDays: await currentStreakOf(db, memberId, today),
    plan: await currentPlanOf(db, memberId, today),
  };
}
