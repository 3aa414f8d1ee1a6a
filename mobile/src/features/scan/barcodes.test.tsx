import { screen } from '@testing-library/react-native';
import { openTab, tap, type } from '../../../test/actions.ts';
import { aBook, leo, mia, onShelf } from '../../../test/journal.ts';
import { openApp, restartApp } from '../../../test/render-app.tsx';
import { MOON_PICNIC_COVER, openScan } from '../../../test/scanning.ts';

const NEW_ISBN = '9798786115322';
const leosBook = aBook('Night Train', { isbn: '9780743419260' });

/** On Mia's shelf, with no server in reach. */
async function scan(...barcodes: string[]) {
  const phone = await openApp({ journal: [mia, leo, leosBook, onShelf(leo, leosBook)] });
  phone.textRecognition.willRead(MOON_PICNIC_COVER);
  await openScan();
  for (const barcode of barcodes) await phone.camera.showBarcode(barcode);
  return phone;
}

async function typeIsbn(text: string) {
  await tap('Type ISBN');
  await type('ISBN', text);
}

test('a book that the family has is recognised and shelved offline', async () => {
  await scan(leosBook.isbn);

  await tap('Review 1');
  await tap('Add 1 book');

  expect(await screen.findByRole('button', { name: /^Night Train, .*Reading/ })).toBeOnTheScreen();
});

test('each book gives one haptic, however often it is seen', async () => {
  const phone = await scan(leosBook.isbn, NEW_ISBN, leosBook.isbn);

  await screen.findByText(/Already scanned/);

  expect(phone.haptics.played).toEqual(['saved', 'saved']);
});

test('a barcode that is no ISBN says which one to look for', async () => {
  await scan('4006381333931');

  expect(await screen.findByText(/starts with 978 or 979/)).toBeOnTheScreen();
});

test('a typed title is shelved with the ISBN, so the barcode is known next time', async () => {
  const phone = await scan(NEW_ISBN);
  await tap('Review 1');
  await tap(/Add its title/);
  await type('Title', 'Big Puddle');
  await tap('Done');
  await tap('Add 1 book');

  await tap('Scan');
  await phone.camera.showBarcode(NEW_ISBN);

  expect(await screen.findByLabelText('Big Puddle, Your family has this one')).toBeOnTheScreen();
});

test('the photo after an unknown barcode names that book', async () => {
  await scan(NEW_ISBN);
  await screen.findByText(/snap its cover/);

  await tap('Take photo');

  expect(await screen.findByRole('button', { name: 'Moon Picnic, Tom Reed' })).toBeOnTheScreen();
});

test('after Later, a photo is of some other book', async () => {
  await scan(NEW_ISBN);

  await tap('Later');
  await tap('Take photo');

  expect(await screen.findByLabelText('ISBN')).toHaveDisplayValue('');
});

test('a cover can be photographed from the list too', async () => {
  await scan(NEW_ISBN);
  await tap('Review 1');

  await tap(`Photograph the cover of ${NEW_ISBN}`);
  await tap('Take photo');

  expect(await screen.findByRole('button', { name: 'Leave out Moon Picnic' })).toBeOnTheScreen();
});

test('a book without a title does not hold the others back', async () => {
  await scan(NEW_ISBN, leosBook.isbn);

  await tap('Review 2');
  await tap('Add 1 book');

  expect(await screen.findByRole('alert')).toHaveTextContent(/1 book added for Mia.*1 still needs a title/);
});

test('leaving a book out can be undone', async () => {
  await scan(leosBook.isbn);
  await tap('Review 1');
  await tap('Leave out Night Train');
  await screen.findByText('No books waiting');

  await tap('Undo');

  expect(await screen.findByRole('button', { name: 'Add 1 book' })).toBeEnabled();
});

test('a stray Back loses nothing', async () => {
  await scan(NEW_ISBN, leosBook.isbn);

  await tap('Close');
  await tap('Scan');

  expect(await screen.findByRole('button', { name: 'Review 2' })).toBeOnTheScreen();
});

test('after the app is killed, the shelf leads back to the list', async () => {
  const phone = await scan(leosBook.isbn);
  await screen.findByText('Night Train');

  await restartApp(phone);
  await openTab('Shelf');
  await tap('1 scanned book to add');

  expect(await screen.findByRole('button', { name: 'Add 1 book' })).toBeEnabled();
});

test('a cleared list leads back to the camera', async () => {
  const phone = await scan(NEW_ISBN);
  await tap('Close');
  await tap('1 scanned book to add');

  await tap('Clear');
  await phone.dialogs.answer('Clear');
  await tap('Scan books');

  expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

test('a typed ISBN that ends in X finds the book', async () => {
  await scan();

  await typeIsbn('0-7434-1926-x');
  await tap('Look it up');

  expect(await screen.findByText('Night Train')).toBeOnTheScreen();
});

test('a mistyped ISBN is refused', async () => {
  await scan();

  await typeIsbn('9780743419261');

  expect(await screen.findByText(/That is not an ISBN/)).toBeOnTheScreen();
});
