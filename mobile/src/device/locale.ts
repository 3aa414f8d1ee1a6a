import { getCalendars, getLocales, Weekday } from 'expo-localization';
import type { Locale } from '../ports/clock.ts';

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
