import type { Day } from '@journal/domain/days';
import { reminderDays } from '@journal/domain/plans';
import { uniqBy } from 'es-toolkit/array';
import { z } from 'zod';
import type { Reminder } from '../../ports/reminders.ts';
import { findDocument, findDocuments } from '../../store/documents.ts';
import { standingOf } from '../../store/plans.ts';
import { defineSetting } from '../../store/settings.ts';
import type { Database } from '../../store/tables.ts';

/** "19:00" by plan id. Each phone has its own, so one parent's reminder doesn't ring on the other's. */
export const REMINDER_TIMES = defineSetting('reminderTimes', z.record(z.string(), z.string()), {});

export async function dueReminders(db: Database, times: Record<string, string>, today: Day): Promise<Reminder[]> {
  const plans = await findDocuments(db, 'plan', Object.keys(times));
  const reminders: Reminder[] = [];

  for (const plan of plans.filter(({ endDate }) => endDate >= today)) {
    const member = await findDocument(db, 'member', plan.memberId);
    if (!member) continue;

    const { isTodayMet } = await standingOf(db, plan, today);
    const body = `${member.name}’s plan is ${plan.dailyTargetMin} minutes today.`;
    for (const day of reminderDays(plan, today, isTodayMet)) {
      reminders.push({ at: `${day}T${times[plan.id]}`, title: 'Time for a story', body, memberId: member.id });
    }
  }
  return uniqBy(reminders, ({ at, memberId }) => at + memberId);
}
