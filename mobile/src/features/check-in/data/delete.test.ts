import { randomUUID } from 'node:crypto';
import { readerIdsOf } from '@journal/domain/readers';
import { fieldsOf } from '@journal/domain/sync/envelope';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { miasEditor } from '../../../../test/check-in-store.ts';
import { aCheckIn, dad, gruffalo, mia } from '../../../../test/journal.ts';
import { stored } from '../../../../test/open-test-store.ts';
import { deleteCheckIns, undoDeletions } from './delete.ts';

const sitting = { sittingId: randomUUID(), readers: [mia, dad], book: gruffalo };
const first = aCheckIn({ ...sitting, thoughts: 'She did the voices' });
const second = aCheckIn({ ...sitting, start: '2027-03-01T19:20' });

async function deleteAsMia(ids, scope) {
  const { store } = await miasEditor([first, second]);
  const deletions = await store.write((writer) => deleteCheckIns(writer, ids, { memberId: mia.id, scope }));
  return { store, undo: () => store.write((writer) => undoDeletions(writer, deletions)) };
}

const deleteFirst = (scope) => deleteAsMia([first.id], scope);

test('deleting only for Mia leaves the check-in to Dad', async () => {
  const { store } = await deleteFirst('member');

  expect(readerIdsOf(await stored(store, first.id))).toEqual([dad.id]);
});

describe.each(['member', 'everyone'])('deleting for %s', (scope) => {
  test('passes the thoughts to the next book of the sitting', async () => {
    const { store } = await deleteFirst(scope);

    expect(await stored(store, second.id)).toMatchObject({ thoughts: 'She did the voices' });
  });

  test('is undone whole, even on a phone that has heard of the delete', async () => {
    const { store, undo } = await deleteFirst(scope);
    const onOtherPhone = await stored(store, first.id);

    await undo();

    expect(fieldsOf(mergeDocuments(onOtherPhone, await stored(store, first.id)))).toEqual(fieldsOf(first));
  });

  test('the whole sitting is undone with its thoughts where they were', async () => {
    const { store, undo } = await deleteAsMia([first.id, second.id], scope);

    await undo();

    expect(await stored(store, first.id)).toMatchObject({ thoughts: 'She did the voices' });
  });

  test('leaves no second copy of the thoughts once it is undone', async () => {
    const { store, undo } = await deleteFirst(scope);

    await undo();

    expect(await stored(store, second.id)).toMatchObject({ thoughts: null });
  });
});
