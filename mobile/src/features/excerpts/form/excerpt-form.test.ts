import { anExcerpt } from '../../../../test/journal.ts';
import { remove, stored, syncedStore } from '../../../../test/open-test-store.ts';
import { editExcerpt, excerptFormSchema, readExcerptValues } from './excerpt-form.ts';

const excerpt = anExcerpt('Goodnight stars', { page: 12 });

async function openForm() {
  const store = await syncedStore([excerpt]);
  const opened = await readExcerptValues(store.db, excerpt.id);

  const save = (typed) =>
    store.write((writer) => editExcerpt(writer, excerpt.id, excerptFormSchema.parse({ ...opened, ...typed }), opened));
  return { store, save };
}

test('an edit keeps a note that arrived while the form was open', async () => {
  const { store, save } = await openForm();
  await store.write((writer) => writer.edit('excerpt', [excerpt.id], { note: 'She waved' }));

  await save({ text: 'Goodnight air' });

  expect(await stored(store, excerpt.id)).toMatchObject({ text: 'Goodnight air', note: 'She waved' });
});

test('emptying the page’s box clears the page', async () => {
  const { store, save } = await openForm();

  await save({ page: '' });

  expect(await stored(store, excerpt.id)).toMatchObject({ page: null });
});

test('an edit of an excerpt that was deleted meanwhile says so', async () => {
  const { store, save } = await openForm();
  await remove(store, excerpt.id);

  expect(await save({ text: 'Goodnight air' })).toBe('gone');
});
