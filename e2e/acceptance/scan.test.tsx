import { screen, waitFor } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit';
import { SAMPLE_BOOKS, SAMPLE_ISBNS } from '../../dev/server-stand-ins/sample-books.ts';
import { tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { openScan } from '../../mobile/test/scanning.ts';
import { openFamily } from './support/phones.ts';

const [caterpillar] = SAMPLE_BOOKS;

test('check 7: with the camera denied, Scan shows an explanation and the Manual form', async () => {
  const { phone } = await openFamily({ journal: [mia] });
  phone.permissions.set('camera', false);

  await openScan();

  expect(await screen.findByText(/Scanning needs the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  expect(screen.getByLabelText('Title')).toBeOnTheScreen();
});

test('a bag of barcodes is shelved in two taps, each book with its details and its cover', async () => {
  const { owner, phone } = await openFamily({ journal: [mia] });
  await openScan();

  for (const isbn of SAMPLE_ISBNS) await phone.camera.showBarcode(isbn);
  await tap(`Review ${SAMPLE_BOOKS.length}`);
  await tap(`Add ${SAMPLE_BOOKS.length} books`);

  const expected = SAMPLE_BOOKS.map(({ colour, ...details }) => ({ ...details, coverImageKey: expect.any(String) }));
  await waitFor(async () => {
    const books = (await owner.pull()).documents.filter(({ type }) => type === 'book');
    expect(sortBy(books, ['isbn'])).toMatchObject(sortBy(expected, ['isbn']));
  });
});

test('a barcode that the catalogue lacks is kept, and asks for its title', async () => {
  const { phone } = await openFamily({ journal: [mia] });
  await openScan();

  await phone.camera.showBarcode('9798786115322');
  await screen.findByText(/^Not found/);

  expect(await screen.findByRole('button', { name: 'Add its title, 9798786115322' })).toBeOnTheScreen();
});

test('a barcode scanned offline is looked up after reconnecting', async () => {
  const { phone } = await openFamily({ journal: [mia] });
  phone.network.setOnline(false);
  await openScan();
  await phone.camera.showBarcode(caterpillar.isbn);
  await screen.findByText(/^Kept for later/);

  phone.network.setOnline(true);

  expect(await screen.findByText(caterpillar.title)).toBeOnTheScreen();
});
