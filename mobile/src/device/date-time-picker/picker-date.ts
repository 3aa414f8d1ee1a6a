import type { WallTime } from '@journal/domain/days';

/** The native pickers are told to work in UTC, where every wall time occurs exactly once. */
export const PICKER_ZONE = 'UTC';

export function toPickerDate(wallTime: WallTime): Date {
  return new Date(`${wallTime}:00Z`);
}

export function fromPickerDate(date: Date): WallTime {
  return date.toISOString().slice(0, 16);
}
