import { screen } from '@testing-library/react-native';
import { choose, openTab, tap, type } from '../../../test/actions.ts';
import { aBook, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

const owls = aBook('Owl Babies');
const twoBooks = [gruffalo, owls, onShelf(mia, gruffalo, 'finished'), onShelf(mia, owls, 'want')];

async function openShelf(documents) {
  await openApp({ journal: [mia, leo, ...documents] });
  await openTab('Shelf');
}

test('an empty shelf shows "Add your first book" with Scan and Manual, whatever a sibling has', async () => {
  await openShelf([gruffalo, onShelf(leo, gruffalo)]);

  expect(await screen.findByText('Add your first book')).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^(Scan|Manual)$/ })).toHaveLength(2);
});

test('the status filter leaves only the books of that status', async () => {
  await openShelf(twoBooks);

  await choose('Finished');

  await screen.findByText('1 book');
  expect(screen.getByRole('button', { name: /^The Gruffalo, / })).toBeOnTheScreen();
});

test('a search leaves only the books that match', async () => {
  await openShelf(twoBooks);

  await type('Search the shelf', 'OWL');

  await screen.findByText('1 book');
  expect(screen.getByRole('button', { name: /^Owl Babies, / })).toBeOnTheScreen();
});

test('a search that the filter defeats says to choose All', async () => {
  await openShelf(twoBooks);

  await choose('Finished');
  await type('Search the shelf', 'owl');

  expect(await screen.findByText(/Choose All to search the whole shelf/)).toBeOnTheScreen();
});

test('tapping a cover opens the book', async () => {
  await openShelf(twoBooks);

  await tap(/^Owl Babies, /);

  expect(await screen.findByRole('heading', { name: 'Owl Babies' })).toBeOnTheScreen();
});
