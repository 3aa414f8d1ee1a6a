import { screen } from '@testing-library/react-native';
import { goTo, tap, type } from '../../../../test/actions.ts';
import { aBook, aCheckIn, gruffalo, mia, onShelf } from '../../../../test/journal.ts';
import { openApp } from '../../../../test/render-app.tsx';

const titleOnly = aBook('The Gruffalo');

async function openEditor(documents = []) {
  const phone = await openApp({ journal: [mia, titleOnly, onShelf(mia, titleOnly), ...documents] });
  await goTo({ pathname: '/book', params: { id: titleOnly.id } });
  await tap('Edit');
  return phone;
}

test('an edit shows on the book’s screen', async () => {
  await openEditor();

  await type('Title', 'The Gruffalo’s Child');
  await tap('Save');

  expect(await screen.findByRole('heading', { name: 'The Gruffalo’s Child' })).toBeOnTheScreen();
});

test('a cover taken with the camera shows in the form at once', async () => {
  await openEditor();

  await tap('Take a photo');
  await tap('Take photo');

  expect(await screen.findByLabelText('New cover photo')).toBeOnTheScreen();
});

describe('an edit that makes it the same as another book', () => {
  async function editIntoTwin() {
    const checkIns = [aCheckIn({ book: titleOnly, minutes: 5 }), aCheckIn({ book: gruffalo, minutes: 20 })];
    const phone = await openEditor([gruffalo, onShelf(mia, gruffalo), ...checkIns]);
    await type('Author', 'Julia Donaldson');
    await tap('Save');
    return phone;
  }

  test('combines the two, with the reading of both', async () => {
    const phone = await editIntoTwin();

    await phone.dialogs.answer('Combine');

    expect(await screen.findByLabelText('Total time, 25 min')).toBeOnTheScreen();
  });

  test('says how to keep them apart if that is declined', async () => {
    const phone = await editIntoTwin();

    await phone.dialogs.answer('Cancel');

    expect(await screen.findByText(/To keep this apart from “The Gruffalo”/)).toBeOnTheScreen();
  });
});
