import { LIMITS } from '@journal/domain/limits';
import { screen } from '@testing-library/react-native';
import { choose, openTab, tap } from '../../../test/actions.ts';
import { gruffalo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

const LIST = 'Title,Author\nOwl Babies,Martin Waddell\nZog,Julia Donaldson\nThe Gruffalo,Julia Donaldson\n,Nobody';

async function pickFile(content: string, options?: { sizeBytes: number }) {
  const phone = await openApp({ journal: [mia, gruffalo, onShelf(mia, gruffalo)] });
  await openTab('Shelf');
  await tap('Import');
  phone.files.willPick(content, options);
  await tap('Choose a file');
  return phone;
}

test('the preview accounts for every row', async () => {
  await pickFile(LIST);

  expect(await screen.findByText('The file has 4 rows.')).toBeOnTheScreen();
  for (const figure of ['New, 2', 'Already there, 1', 'Skipped, 1'])
    expect(screen.getByLabelText(figure)).toBeOnTheScreen();
});

test('the preview says why a row is skipped', async () => {
  await pickFile(LIST);

  await choose('Skipped');

  expect(await screen.findByText('It has no title.')).toBeOnTheScreen();
});

test('the preview reports a title that was shortened', async () => {
  await pickFile(`Title\n${'Very '.repeat(50)}Long`);

  await choose('Adjusted');

  expect(await screen.findByText('Its title was shortened to 200 characters.')).toBeOnTheScreen();
});

test('imported books are on the shelf', async () => {
  await pickFile(LIST);

  await tap('Add 2 books');
  await tap('See the shelf');

  expect(await screen.findByRole('button', { name: 'Owl Babies, Martin Waddell, Want' })).toBeOnTheScreen();
});

test('an import that failed can be tried again', async () => {
  const phone = await pickFile(LIST);
  phone.databases.setDiskFull(true);
  await tap('Add 2 books');
  await screen.findByText('That didn’t work');

  phone.databases.setDiskFull(false);
  await tap('Add 2 books');

  expect(await screen.findByText('2 books added')).toBeOnTheScreen();
});

test('a file with no title column gets a message that names its columns', async () => {
  await pickFile('Writer,Year\nAda Field,2020');

  expect(await screen.findByText(/no title column, only “Writer” and “Year”/)).toBeOnTheScreen();
});

test('a file past the limit is refused before it is read', async () => {
  const phone = await pickFile(LIST, { sizeBytes: LIMITS.bookListBytes + 1 });

  await screen.findByText(/up to 20 MB/);

  expect(phone.files.timesRead()).toBe(0);
});
