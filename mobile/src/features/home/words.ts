import { plural } from '@journal/domain/text';
import type { PlanStanding } from '../../store/plans.ts';

export function describeStreak(streakDays: number): string {
  return streakDays === 0 ? 'Start a streak' : `${streakDays.toLocaleString('en')}-day streak`;
}

export function describePlanToday({ plan, todayMin, isTodayMet }: PlanStanding): string {
  return isTodayMet ? 'Today’s goal met' : `Goal: ${todayMin} of ${plan.dailyTargetMin} min`;
}

export function describePlanSoFar({ metDayCount, dayCount, book }: PlanStanding): string {
  const days = `${metDayCount} of ${plural(dayCount, 'day')}`;
  return book ? `${days} · ${book.title}` : days;
}
