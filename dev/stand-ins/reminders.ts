import { MINUTE_MS, wallTimeAt } from '@journal/domain/days';
import type { Clock } from '../../mobile/src/ports/clock.ts';
import type { Reminder, Reminders } from '../../mobile/src/ports/reminders.ts';
import type { TestPermissions } from '../../mobile/test/stand-ins/permissions.ts';
import { testReminders } from '../../mobile/test/stand-ins/reminders.ts';
import { confirmInSheet } from './system-sheet.ts';

/** A reminder appears during its minute, if the preview is open then. */
export function browserReminders(clock: Clock, permissions: TestPermissions): Reminders {
  const reminders = testReminders(clock, permissions);

  async function show({ title, body, memberId }: Reminder): Promise<void> {
    if (await confirmInSheet('Open', { title, message: body, cancelLabel: 'Dismiss' })) reminders.tap(memberId);
  }

  setInterval(() => {
    const now = wallTimeAt(clock.nowMs(), clock.zone);
    for (const reminder of reminders.scheduled()) if (reminder.at === now) void show(reminder);
  }, MINUTE_MS);

  return reminders;
}
