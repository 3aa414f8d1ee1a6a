import { remindersToSchedule } from '../../src/device/reminders/schedule.ts';
import type { Clock } from '../../src/ports/clock.ts';
import type { Reminder, Reminders } from '../../src/ports/reminders.ts';
import type { TestPermissions } from './permissions.ts';

export type TestReminders = Reminders & {
  /** Soonest first. Empty until the permission has been asked for or `set`. */
  scheduled: () => Reminder[];
  /** The user taps this member's reminder. Before the app is rendered, it is the tap that launches it. */
  tap: (memberId: string) => void;
};

export function testReminders(clock: Clock, permissions: TestPermissions): TestReminders {
  const listeners = new Set<(memberId: string) => void>();
  let scheduled: Reminder[] = [];
  let unheardTap: string | undefined;

  function deliverTap(): void {
    const memberId = unheardTap;
    if (memberId === undefined || listeners.size === 0) return;

    unheardTap = undefined;
    for (const listener of listeners) listener(memberId);
  }

  return {
    async replaceAll(reminders) {
      scheduled = permissions.isGranted('notifications') ? remindersToSchedule(reminders, clock) : [];
    },
    onTap(listener) {
      listeners.add(listener);
      void Promise.resolve().then(deliverTap);
      return () => listeners.delete(listener);
    },
    scheduled: () => scheduled,
    tap(memberId) {
      unheardTap = memberId;
      deliverTap();
    },
  };
}
