import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Clock, Locale } from '../ports/clock.ts';

export const deviceClock: Clock = {
  nowMs: () => Date.now(),
  // Subtracted from zero, because negating UTC's offset would give -0.
  zone: (instantMs) => 0 - new Date(instantMs).getTimezoneOffset(),
};

export function deviceLocale(): Locale {
  const [locale] = getLocales();
  const [calendar] = getCalendars();

  return {
    tag: locale.languageTag,
    language: locale.languageCode ?? 'en',
    firstWeekday: (calendar.firstWeekday ?? Weekday.MONDAY) - Weekday.SUNDAY,
    uses24HourClock: calendar.uses24hourClock ?? false,
  };
}
