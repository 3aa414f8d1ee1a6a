import { addDays, type Day } from '@journal/domain/days';
import { planSchema, type FieldsOf } from '@journal/domain/documents';
import { changedFields } from '@journal/domain/sync/changes';
import { typedWholeNumber } from '@journal/domain/typed';
import { omit } from 'es-toolkit/object';
import { z } from 'zod';
import { findDocument } from '../../store/documents.ts';
import { readSetting } from '../../store/settings.ts';
import type { Database } from '../../store/tables.ts';
import type { Writer } from '../../store/writer.ts';
import { REMINDER_TIMES } from './reminders.ts';

const DEFAULT_DAY_COUNT = 30;

export type PlanValues = Omit<FieldsOf<'plan'>, 'dailyTargetMin'> & { dailyTargetMin: string; remindAt: string | null };
export type ParsedPlan = FieldsOf<'plan'> & { remindAt: string | null };

export const planFormSchema: z.ZodType<ParsedPlan> = planSchema.safeExtend({
  dailyTargetMin: z.any().pipe(typedWholeNumber(planSchema.shape.dailyTargetMin)),
  remindAt: z.string().nullable(),
});

export function newPlanValues(memberId: string, today: Day, createdAt: string): PlanValues {
  const endDate = addDays(today, DEFAULT_DAY_COUNT - 1);
  return { memberId, bookId: null, dailyTargetMin: '15', startDate: today, endDate, remindAt: null, createdAt };
}

export async function readPlanValues(db: Database, id: string): Promise<PlanValues | null> {
  const plan = await findDocument(db, 'plan', id);
  if (!plan) return null;

  const { memberId, bookId = null, startDate, endDate, createdAt } = plan;
  const remindAt = (await readSetting(db, REMINDER_TIMES))[id] ?? null;
  return { memberId, bookId, dailyTargetMin: String(plan.dailyTargetMin), startDate, endDate, remindAt, createdAt };
}

export async function addPlan(writer: Writer, { remindAt, ...fields }: ParsedPlan): Promise<void> {
  const id = writer.newId();
  await writer.put('plan', [{ id, fields }]);
  await saveReminder(writer, id, remindAt);
}

/** `gone` if another phone deleted the plan while it was being edited. */
export async function editPlan(
  writer: Writer,
  id: string,
  saved: ParsedPlan,
  openedWith: PlanValues,
): Promise<'saved' | 'gone'> {
  if (!(await findDocument(writer.db, 'plan', id))) return 'gone';

  const changes = changedFields(planFormSchema.parse(openedWith), saved);
  await writer.edit('plan', [id], omit(changes, ['remindAt']));
  await saveReminder(writer, id, saved.remindAt);
  return 'saved';
}

async function saveReminder({ db, saveSetting }: Writer, planId: string, remindAt: string | null): Promise<void> {
  const others = omit(await readSetting(db, REMINDER_TIMES), [planId]);
  await saveSetting(REMINDER_TIMES, remindAt === null ? others : { ...others, [planId]: remindAt });
}
