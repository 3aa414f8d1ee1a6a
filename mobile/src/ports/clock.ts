import type { Zone } from '@journal/domain/days';

export type Clock = {
  nowMs: () => number;
  /** The zone that the phone is in at present. */
  zone: Zone;
};

export type Locale = {
  /** "en-GB" */
  tag: string;
  /** "en" */
  language: string;
  /** 0 is Sunday and 1 is Monday. */
  firstWeekday: number;
  uses24HourClock: boolean;
};
