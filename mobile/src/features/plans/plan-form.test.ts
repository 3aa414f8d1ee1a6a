import { aPlan } from '../../../test/journal.ts';
import { openTestStore } from '../../../test/open-test-store.ts';
import { editPlan, planFormSchema, readPlanValues } from './plan-form.ts';

test('an edit of a plan that was deleted meanwhile says that it is gone', async () => {
  const plan = aPlan();
  const { store } = await openTestStore();
  await store.transact('server', ({ storeDocuments }) => storeDocuments([plan], new Map()));
  const opened = await readPlanValues(store.db, plan.id);
  await store.write(({ remove }) => remove([plan.id]));

  const saved = planFormSchema.parse({ ...opened, dailyTargetMin: '30' });

  expect(await store.write((writer) => editPlan(writer, plan.id, saved, opened))).toBe('gone');
});
