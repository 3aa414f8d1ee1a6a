import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { choose, openTab, tap, type } from '../../../test/actions.ts';
import { anExcerpt, gruffalo, mia, onShelf } from '../../../test/journal.ts';
import { openApp } from '../../../test/render-app.tsx';

const stars = anExcerpt('Goodnight stars');

async function openExcerpts(...excerpts) {
  const phone = await openApp({ journal: [mia, gruffalo, onShelf(mia, gruffalo), ...excerpts] });
  await openTab('Excerpts');
  return phone;
}

async function typeFirstExcerpt() {
  await openExcerpts();
  await tap('New excerpt');
  await type('Excerpt', 'A mouse took a stroll');
}

test('a typed excerpt is listed with its note, book and page', async () => {
  await typeFirstExcerpt();

  await tap('Book, No book');
  await choose('The Gruffalo');
  await type('Page', '3');
  await type('Note', 'She joined in');
  await tap('Save');

  const name = 'A mouse took a stroll, She joined in, The Gruffalo, Page 3, Today';
  expect(await screen.findByRole('button', { name })).toBeOnTheScreen();
});

test('the first excerpt earns its badge', async () => {
  await typeFirstExcerpt();

  await tap('Save');

  expect(await screen.findByText(/First Keepsake/)).toBeOnTheScreen();
});

test('a search leaves only what matches', async () => {
  await openExcerpts(stars, anExcerpt('Goodnight air'));

  await fireEvent.changeText(await screen.findByLabelText('Search excerpts'), 'AIR');

  await waitFor(() => expect(screen.getByText(/^Goodnight/)).toHaveTextContent('Goodnight air'));
});

test('a card opens its excerpt for editing', async () => {
  await openExcerpts(stars);

  await tap(/^Goodnight stars/);
  await type('Excerpt', 'Goodnight noises');
  await tap('Save');

  expect(await screen.findByRole('button', { name: /^Goodnight noises/ })).toBeOnTheScreen();
});

test('a deleted excerpt leaves the list', async () => {
  const phone = await openExcerpts(stars);

  await tap(/^Goodnight stars/);
  await tap('Delete excerpt');
  await phone.dialogs.answer('Delete');

  expect(await screen.findByText('Keep the lines you love')).toBeOnTheScreen();
});

test('a card leads to the Share Composer', async () => {
  await openExcerpts(stars);

  await tap('Share this excerpt');

  expect(await screen.findByRole('button', { name: 'Share' })).toBeOnTheScreen();
});
