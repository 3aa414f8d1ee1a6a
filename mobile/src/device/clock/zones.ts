import { MINUTE_MS, type Zone } from '@journal/domain/days';
import { memoize } from 'es-toolkit/function';

/**
 * Hermes's `Date` stays in the zone that the app was launched in, so after a flight the new zone is looked up by name.
 * This can go once React Native calls Hermes's `resetTimezoneCache`.
 */
export function travellingZone(currentZoneName: () => string | null): Zone {
  const nameAtLaunch = currentZoneName();
  const lookUp = memoize(zoneNamed);

  return (instantMs) => {
    const name = currentZoneName();
    if (name && name !== nameAtLaunch) return lookUp(name)(instantMs);

    // Subtracted from zero, because negating UTC's offset would give -0.
    return 0 - new Date(instantMs).getTimezoneOffset();
  };
}

export function zoneNamed(timeZone: string): Zone {
  const wallClock = new Intl.DateTimeFormat('en-US', {
    timeZone,
    year: 'numeric',
    month: 'numeric',
    day: 'numeric',
    hour: 'numeric',
    minute: 'numeric',
  });

  return (instantMs) => readAsUtcMs(wallClock.format(instantMs)) / MINUTE_MS - Math.floor(instantMs / MINUTE_MS);
}

/** Reads "3/2/2027, 7:25 PM", and "3/2/2027, 19:25" too: iOS lets the phone's 24-hour setting override the format. */
export function readAsUtcMs(text: string): number {
  const [month = 0, day = 0, year = 0, hour = 0, minute = 0] = text.split(/\D+/).map(Number);
  const afternoonHours = text.includes('PM') ? 12 : 0;
  const hourOfDay = /[AP]M/.test(text) ? (hour % 12) + afternoonHours : hour;

  return Date.UTC(year, month - 1, day, hourOfDay, minute);
}
