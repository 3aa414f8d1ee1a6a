import { getCalendars } from 'expo-localization';
import type { Clock } from '../../ports/clock.ts';
import { travellingZone } from './zones.ts';

export function deviceClock(): Clock {
  return { nowMs: () => Date.now(), zone: travellingZone(() => getCalendars()[0].timeZone) };
}
