import { checkInFormSchema } from '@journal/domain/check-in/form';
import { zoneOf } from '@journal/domain/check-in/sitting';
import type { CheckInValues } from '@journal/domain/check-in/values';
import type { CheckIn } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { openNew, openSaved } from '../src/features/check-in/data/open-editor.ts';
import { saveEdit, saveSitting } from '../src/features/check-in/data/save.ts';
import { dad, leo, mia } from './journal.ts';
import { openTestStore, pullPage } from './open-test-store.ts';

type Change = Partial<CheckInValues> | ((values: CheckInValues) => CheckInValues);

/** Mia's editor without its screen, on a phone that holds Mia, Leo, Dad and this journal. */
export async function miasEditor(journal: SyncedDocument[]) {
  const { store, clock } = await openTestStore();
  const members = [mia, leo, dad];
  await pullPage(store, [...members, ...journal]);

  const schema = checkInFormSchema({ memberId: mia.id, members, nowMs: clock.nowMs });
  const changed = (values: CheckInValues, change: Change) =>
    schema.parse(typeof change === 'function' ? change(values) : { ...values, ...change });

  const defaults = async (bookId?: string) => (await openNew(store.db, mia, clock.nowMs(), bookId)).values;
  const valuesOf = async ({ id }: CheckIn) => (await openSaved(store.db, mia, id))!.values;

  async function log(change: Change = {}) {
    const sitting = changed(await defaults(), change);
    await store.write((writer) => saveSitting(writer, sitting, clock.zone));
  }

  async function edit(checkIn: CheckIn, change: Change) {
    const values = await valuesOf(checkIn);
    const sittings = { opened: schema.parse(values), saved: changed(values, change) };
    const zone = zoneOf(checkIn, clock.zone);
    await store.write((writer) => saveEdit(writer, { id: checkIn.id, memberId: mia.id, zone, ...sittings }));
  }

  return { store, defaults, valuesOf, log, edit };
}
