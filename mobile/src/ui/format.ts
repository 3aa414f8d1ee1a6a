import { daysBetween, type Day, type WallTime } from '@journal/domain/days';
import { once } from 'es-toolkit/function';
import { upperFirst } from 'es-toolkit/string';
import type { Locale } from '../ports/clock.ts';

/** "25 min", "2 h", "2 h 35 min". */
export function formatMinutes(totalMin: number): string {
  const hours = Math.floor(totalMin / 60).toLocaleString('en');
  const minutes = totalMin % 60;

  if (totalMin < 60) return `${minutes} min`;
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

const LONGEST_LEADING_NAME = 12;

/** "Mia’s history". A header cuts off its end, so a long name goes last. */
export function memberScreenTitle(name: string, screen: string): string {
  return name.length > LONGEST_LEADING_NAME ? `${upperFirst(screen)} · ${name}` : `${name}’s ${screen}`;
}

export type Format = {
  /** "19:25" or "7:25 PM" */
  time: (wallTime: WallTime) => string;
  /** "Today", "Yesterday", "Tuesday" within the last week, and after that as `shortDate`. */
  relativeDay: (day: Day) => string;
  /** "2 Mar", with the year unless it is this one. */
  shortDate: (day: Day) => string;
  /** "2 Mar", in any year. */
  dayAndMonth: (day: Day) => string;
  /** "2 March 2027" */
  longDate: (day: Day) => string;
  /** "Tuesday" */
  weekday: (day: Day) => string;
  /** "March" */
  month: (day: Day) => string;
};

export function createFormat(locale: Locale, today: Day): Format {
  // The app speaks English, so its dates do too. An English-speaking phone's region sets their order.
  const tag = locale.language === 'en' ? locale.tag : 'en-GB';

  /** Days and wall times have no zone, so they are read and written as UTC. A formatter is slow to make. */
  function formatter(options: Intl.DateTimeFormatOptions): (isoText: string) => string {
    const make = once(() => new Intl.DateTimeFormat(tag, { ...options, timeZone: 'UTC' }));
    return (isoText) => make().format(new Date(isoText));
  }

  const time = formatter({ hour: 'numeric', minute: '2-digit', hourCycle: locale.uses24HourClock ? 'h23' : 'h12' });
  const weekday = formatter({ weekday: 'long' });
  const withoutYear = formatter({ day: 'numeric', month: 'short' });
  const withYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' });

  function shortDate(day: Day): string {
    return day.slice(0, 4) === today.slice(0, 4) ? withoutYear(day) : withYear(day);
  }

  function relativeDay(day: Day): string {
    const daysAgo = daysBetween(day, today);
    if (daysAgo === 0) return 'Today';
    if (daysAgo === 1) return 'Yesterday';
    return daysAgo > 1 && daysAgo < 7 ? weekday(day) : shortDate(day);
  }

  return {
    time: (wallTime) => time(`${wallTime}:00Z`),
    relativeDay,
    shortDate,
    dayAndMonth: withoutYear,
    longDate: formatter({ day: 'numeric', month: 'long', year: 'numeric' }),
    weekday,
    month: formatter({ month: 'long' }),
  };
}
