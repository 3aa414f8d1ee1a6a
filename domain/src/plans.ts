import { sortBy } from 'es-toolkit/array';
import { addDays, daysBetween, eachDay, type Day } from './days.ts';
import type { Plan } from './documents.ts';

/** A phone keeps only so many notifications. Each time the app is opened, it schedules these days afresh. */
const REMINDER_DAYS_AHEAD = 60;

type PlanTerms = Pick<Plan, 'dailyTargetMin' | 'startDate' | 'endDate'>;

export type PlanProgress = {
  status: 'active' | 'done' | 'missed';
  metDayCount: number;
  dayCount: number;
  todayMin: number;
  isTodayMet: boolean;
};

export function isRunningOn(plan: PlanTerms, day: Day): boolean {
  return plan.startDate <= day && day <= plan.endDate;
}

export function meetsTarget(plan: PlanTerms, minutes: number): boolean {
  return minutes >= plan.dailyTargetMin;
}

/** `days` are the minutes that count toward the plan. The status is computed, so a late check-in can repair a plan. */
export function progressOf(plan: PlanTerms, days: readonly { day: Day; minutes: number }[], today: Day): PlanProgress {
  const within = days.filter(({ day }) => isRunningOn(plan, day));
  const metDayCount = within.filter(({ minutes }) => meetsTarget(plan, minutes)).length;
  const dayCount = daysBetween(plan.startDate, plan.endDate) + 1;
  const todayMin = within.find(({ day }) => day === today)?.minutes ?? 0;

  const unfinished = today > plan.endDate ? 'missed' : 'active';
  const status = metDayCount === dayCount ? 'done' : unfinished;
  return { status, metDayCount, dayCount, todayMin, isTodayMet: meetsTarget(plan, todayMin) };
}

/** The running plan that ends soonest. */
export function currentPlan<P extends PlanTerms>(plans: readonly P[], today: Day): P | undefined {
  const running = plans.filter((plan) => isRunningOn(plan, today));
  return sortBy(running, ['endDate'])[0];
}

/** The coming days on which a plan's reminder is due. Today is left out once it is met. */
export function reminderDays(plan: PlanTerms, today: Day, isTodayMet: boolean): Day[] {
  const from = isTodayMet ? addDays(today, 1) : today;
  return eachDay(from, addDays(today, REMINDER_DAYS_AHEAD)).filter((day) => isRunningOn(plan, day));
}
