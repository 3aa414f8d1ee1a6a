import type { Day } from '@journal/domain/days';
import { createContext, use } from 'react';

export const TodayContext = createContext<Day | undefined>(undefined);

/** Moves at midnight, and when the app comes back to the foreground. */
export function useToday(): Day {
  const today = use(TodayContext);
  if (!today) throw new Error('Today needs a TodayProvider above it.');
  return today;
}
