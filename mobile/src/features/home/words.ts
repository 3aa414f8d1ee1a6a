import type { PlanStanding } from '../../store/plans.ts';
import { describeDaysMet, GOAL_MET } from '../../ui/plan-words.ts';

export function describeStreak(streakDays: number): string {
  return streakDays === 0 ? 'Start a streak' : `${streakDays.toLocaleString('en')}-day streak`;
}

export function describePlanToday({ plan, todayMin, isTodayMet }: PlanStanding): string {
  return isTodayMet ? GOAL_MET : `Goal: ${todayMin} of ${plan.dailyTargetMin} min`;
}

export function describePlanSoFar(standing: PlanStanding): string {
  const days = describeDaysMet(standing);
  return standing.book ? `${days} · ${standing.book.title}` : days;
}
