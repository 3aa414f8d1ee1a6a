import { aPlan } from '../../../test/journal.ts';
import { syncedStore } from '../../../test/open-test-store.ts';
import { editPlan, planFormSchema, readPlanValues } from './plan-form.ts';

test('an edit of a plan that was deleted meanwhile says that it is gone', async () => {
  const plan = aPlan();
  const store = await syncedStore([plan]);
  const opened = await readPlanValues(store.db, plan.id);
  await store.write(({ remove }) => remove([plan.id]));

  const saved = planFormSchema.parse({ ...opened, dailyTargetMin: '30' });

  expect(await store.write((writer) => editPlan(writer, plan.id, saved, opened))).toBe('gone');
});

test.each(['4', ''])('a target of "%s" minutes is refused with the range', (dailyTargetMin) => {
  const { error } = planFormSchema.safeParse({ ...aPlan(), remindAt: null, dailyTargetMin });

  expect(error.issues[0].message).toBe('Choose 5 to 300 minutes a day.');
});
