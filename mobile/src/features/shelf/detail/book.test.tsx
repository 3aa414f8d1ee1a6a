import { screen, waitFor } from '@testing-library/react-native';
import { choose, goTo, openTab, tap } from '../../../../test/actions.ts';
import { aBook, aCheckIn, anExcerpt, evenings, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { turnParentLockOn } from '../../../../test/parent-lock.ts';
import { openApp } from '../../../../test/render-app.tsx';

const book = gruffalo;

async function openBook(documents = [], options = {}) {
  const phone = await openApp({ journal: [mia, leo, book, onShelf(mia, book), ...documents], ...options });
  await goTo({ pathname: '/book', params: { id: book.id } });
  return phone;
}

test('a favourite says how often it was read', async () => {
  await openBook(evenings({ count: 40, book, readToEnd: true }));

  expect(await screen.findByText('Read 40 times')).toBeOnTheScreen();
});

test('the average rating has one decimal', async () => {
  await openBook([aCheckIn({ book, rating: 5 }), aCheckIn({ book, rating: 3 })]);

  expect(await screen.findByLabelText('Average rating, 4.0')).toBeOnTheScreen();
});

test('the bar shows how far the member has got', async () => {
  await openBook([aCheckIn({ book, pageTo: 8 })]);

  expect(await screen.findByRole('progressbar', { name: 'Pages read' })).toHaveAccessibilityValue({ now: 25 });
});

test('the oldest excerpts are a tap away', async () => {
  await openBook(['Oldest', 'Newer', 'Newest'].map((text) => anExcerpt(text, { bookId: book.id })));

  await tap('Show all excerpts');

  expect(await screen.findByText('Oldest')).toBeOnTheScreen();
});

test('Read again opens a check-in of this book', async () => {
  const owls = aBook('Owl Babies');
  const lastNight = aCheckIn({ book: owls });
  await openBook([owls, onShelf(mia, owls), lastNight, aCheckIn({ book, start: '2027-01-01T19:00', readToEnd: true })]);

  await tap('Read again');

  expect(await screen.findByRole('checkbox', { name: 'The Gruffalo', checked: true })).toBeOnTheScreen();
});

test('a changed status shows on the shelf', async () => {
  await openBook();

  await choose('Paused');
  await goTo('/shelf');

  expect(await screen.findByRole('button', { name: 'The Gruffalo, Julia Donaldson, Paused' })).toBeOnTheScreen();
});

test('the book can be added to a sibling’s shelf', async () => {
  await openBook();

  await tap('Add to Leo’s shelf');

  expect(await screen.findByText('Also on Leo’s shelf')).toBeOnTheScreen();
});

test('a book that two phones each added can be combined', async () => {
  const twin = aBook(book.title, { author: book.author });
  const phone = await openBook([twin, onShelf(mia, twin), aCheckIn({ book: twin, minutes: 9 })]);

  await tap('Combine the two');
  await phone.dialogs.answer('Combine');

  expect(await screen.findByLabelText('Total time, 9 min')).toBeOnTheScreen();
});

describe('deleting', () => {
  test('keeping the history leaves its check-in as "Unknown book"', async () => {
    const phone = await openBook([aCheckIn({ book })]);

    await tap('Delete');
    await phone.dialogs.answer('Delete the book only');

    expect(await screen.findByRole('button', { name: /^Unknown book, 20 min/ })).toBeOnTheScreen();
  });

  test('the other choice says how many minutes would go, and takes them', async () => {
    const phone = await openBook([aCheckIn({ book, minutes: 320 })]);

    await tap('Delete');
    await phone.dialogs.answer('Delete all (5 h 20 min)');

    expect(await screen.findByText('Seed')).toBeOnTheScreen();
  });

  test('a book with no history needs only a confirmation', async () => {
    const phone = await openBook();

    await tap('Delete');
    await phone.dialogs.answer('Delete');
    await openTab('Shelf');

    expect(await screen.findByText('Add your first book')).toBeOnTheScreen();
  });

  test('the parent lock comes first', async () => {
    const phone = await openBook([], { prepare: turnParentLockOn });
    phone.parentLock.willAnswer('refused');

    await tap('Delete');

    await waitFor(() => expect(phone.parentLock.prompts).toHaveLength(1));
    expect(phone.dialogs.current()).toBeUndefined();
  });
});
