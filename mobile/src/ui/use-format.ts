import { createContext, use } from 'react';
import type { Format } from './format.ts';

export const FormatContext = createContext<Format | undefined>(undefined);

/** Dates and times as this phone reads them. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error('A date needs a TodayProvider above it.');
  return format;
}
