import { fireEvent, screen } from '@testing-library/react-native';
import { range } from 'es-toolkit/math';
import { choose, setTime, tap, type } from '../../../../test/actions.ts';
import { findButton, openNewCheckIn } from '../../../../test/check-in-screens.ts';
import { aBook, aCheckIn, dad, gruffalo, mia, onShelf } from '../../../../test/journal.ts';

const lastNight = aCheckIn({ book: gruffalo });
const shelved = (book) => [book, onShelf(mia, book)];

test('another length takes one tap', async () => {
  await openNewCheckIn(lastNight);

  await choose('10 minutes');
  await tap('Save');

  expect(await findButton('The Gruffalo, 10 min, Today')).toBeOnTheScreen();
});

test('another recent book takes one tap', async () => {
  await openNewCheckIn(lastNight, ...shelved(aBook('Dogger')));

  await choose('Dogger');
  await tap('Save');

  expect(await findButton('Dogger, 20 min, Today')).toBeOnTheScreen();
});

test('Yesterday logs it on the day before', async () => {
  await openNewCheckIn();

  await choose('Yesterday');
  await tap('Save');

  expect(await findButton('The Gruffalo, 15 min, Yesterday')).toBeOnTheScreen();
});

test('a new title is added without leaving the editor', async () => {
  await openNewCheckIn(lastNight);

  await tap('Find or add a book');
  await type('Search, or type a new title', ' 猜猜我有多爱你 ');
  await tap(/^Add “猜猜我有多爱你”/);
  await screen.findByRole('checkbox', { name: '猜猜我有多爱你, read to the end' });
  await tap('Continue with 1 book');
  await tap('Save');

  expect(await findButton('猜猜我有多爱你, 20 min, Today')).toBeOnTheScreen();
});

test('a book is found on a shelf of 2,000', async () => {
  await openNewCheckIn(
    ...shelved(aBook('Émile')),
    ...range(2_000).flatMap((number) => shelved(aBook(`Book ${number}`))),
  );

  await tap('Find or add a book');
  await type('Search, or type a new title', 'emile');

  expect(await screen.findByRole('checkbox', { name: 'Émile' })).toBeOnTheScreen();
});

test('an overlap with a co-reader’s check-in warns, and can be saved', async () => {
  await openNewCheckIn(aCheckIn({ readers: [dad], start: '2027-03-02T19:30' }));

  await choose('Dad');

  expect(await screen.findByText(/overlaps another check-in for Dad/)).toBeOnTheScreen();
  expect(await findButton('Save')).toBeEnabled();
});

test('a start in the future is refused', async () => {
  await openNewCheckIn();

  await setTime('Started', '2027-03-03');

  expect(await screen.findByText('The start cannot be in the future.')).toBeOnTheScreen();
});

test('a picture book that is read to a child opens marked as read to the end', async () => {
  await openNewCheckIn();

  expect(await screen.findByRole('checkbox', { name: 'The Gruffalo, read to the end' })).toBeChecked();
});

test('a page past the last warns, and can be saved', async () => {
  await openNewCheckIn();

  await tap('Pages, rating, thoughts');
  await type('To page', '40');

  expect(await screen.findByText(/This book has 32 pages/)).toBeOnTheScreen();
  expect(await findButton('Save')).toBeEnabled();
});

test('a double tap on Save logs it once', async () => {
  await openNewCheckIn();
  const save = await findButton('Save');

  await fireEvent.press(save);
  await fireEvent.press(save);

  expect(await screen.findAllByRole('button', { name: /^The Gruffalo, 15 min/ })).toHaveLength(1);
});
