import type { PlanProgress } from '@journal/domain/plans';
import { plural } from '@journal/domain/text';

export const GOAL_MET = 'Today’s goal met';

/** "27 of 30 days" */
export function describeDaysMet({ metDayCount, dayCount }: PlanProgress): string {
  return `${metDayCount} of ${plural(dayCount, 'day')}`;
}
