import type { WallTime } from '@journal/domain/days';

/** `at` is on the phone's own clock, wherever the phone is. */
export type Reminder = { at: WallTime; title: string; body: string; memberId: string };

/** Local notifications. Ask with `permissions.request('notifications')` when the user turns a reminder on. */
export type Reminders = {
  /**
   * Cancels all that are scheduled, and schedules the soonest 64 of these that are still to come. Without the
   * permission it schedules none, silently. Call it on each return to the app too: after a flight, that is what moves
   * Android's reminders to the new zone.
   */
  replaceAll: (reminders: readonly Reminder[]) => Promise<void>;
  /**
   * Hears each tap once, also one from before it listened, such as the tap that launched the app. The member may be
   * gone by then. Returns the way to stop listening.
   */
  onTap: (listener: (memberId: string) => void) => () => void;
};
