import type { Locale } from '../../mobile/src/ports/clock.ts';

export function browserLocale(): Locale {
  const locale = new Intl.Locale(navigator.language);
  const { hour12 } = new Intl.DateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions();

  return {
    tag: locale.baseName,
    language: locale.language,
    // A browser numbers Sunday 7.
    firstWeekday: locale.getWeekInfo().firstDay % 7,
    uses24HourClock: !hour12,
  };
}
