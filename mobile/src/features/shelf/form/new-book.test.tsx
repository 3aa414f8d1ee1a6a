import { act, fireEvent, screen } from '@testing-library/react-native';
import { choose, goTo, tap, type } from '../../../../test/actions.ts';
import { aBook, gruffalo, leo, mia, onShelf } from '../../../../test/journal.ts';
import { openApp } from '../../../../test/render-app.tsx';

async function openForm(documents = [], params = {}) {
  const phone = await openApp({ journal: [mia, leo, ...documents] });
  await goTo({ pathname: '/book-form', params });
  return phone;
}

async function typeGruffalo() {
  await type('Title', 'the gruffalo');
  await type('Author', 'julia donaldson');
}

test('a book needs a title', async () => {
  await openForm();

  await tap('Save');

  expect(await screen.findByText('Enter a title.')).toBeOnTheScreen();
});

describe('tags', () => {
  test('one that is still in its box at Save is kept with the others', async () => {
    await openForm([], { title: 'Zog' });
    await type('Tags', 'Dragons');
    await fireEvent(screen.getByLabelText('Tags'), 'submitEditing');

    await type('Tags', 'School');
    await tap('Save');

    expect(await screen.findByLabelText('Tags: Dragons, School')).toBeOnTheScreen();
  });

  test('the family’s own are suggested', async () => {
    const owls = aBook('Owl Babies', { tags: ['Bedtime'] });
    await openForm([owls, onShelf(leo, owls)]);

    await tap('Add the tag Bedtime');

    expect(await screen.findByRole('checkbox', { name: 'Bedtime' })).toBeChecked();
  });
});

describe('a book that the family has', () => {
  test('adding it says so', async () => {
    await openForm([gruffalo, onShelf(leo, gruffalo)]);

    await typeGruffalo();
    await tap('Save');

    expect(await screen.findByText('Your family already has this book')).toBeOnTheScreen();
  });

  test('it is known by an ISBN that ends in x', async () => {
    await openForm([aBook('Owl Babies', { isbn: '9780743419260' })], { title: 'Owls' });

    await type('ISBN', '0-7434-1926-x');
    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Owl Babies' })).toBeOnTheScreen();
  });

  test('the status that the form opens with does not replace its own', async () => {
    await openForm([gruffalo, onShelf(mia, gruffalo, 'finished')]);

    await typeGruffalo();
    await tap('Save');

    await screen.findByRole('heading', { name: 'The Gruffalo' });
    expect(screen.getByRole('radio', { name: 'Finished' })).toBeChecked();
  });

  test('a status that was chosen does', async () => {
    await openForm([gruffalo, onShelf(mia, gruffalo, 'finished')]);

    await typeGruffalo();
    await choose('Paused');
    await tap('Save');

    await screen.findByRole('heading', { name: 'The Gruffalo' });
    expect(screen.getByRole('radio', { name: 'Paused' })).toBeChecked();
  });
});

describe('after a scan', () => {
  const scan = { title: 'Winner', coverUri: 'file:///camera/1.jpg', lines: JSON.stringify(['100% Wolf & "Friends"']) };

  test('a wrong guess takes a tap to fix', async () => {
    await openForm([], scan);

    await tap('Use 100% Wolf & "Friends" as the title');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('100% Wolf & "Friends"');
  });

  test('the photo is kept as the cover', async () => {
    const phone = await openForm([], scan);

    await tap('Save');

    await screen.findByRole('heading', { name: 'Winner' });
    expect(phone.photoFiles.kept).toMatchObject([{ sourceUri: scan.coverUri, kind: 'cover' }]);
  });

  test('a photo that cannot be kept is explained', async () => {
    const phone = await openForm([], scan);
    phone.photoFiles.setDiskFull(true);

    await tap('Save');

    expect(await screen.findByText(/The cover photo could not be kept/)).toBeOnTheScreen();
  });
});

describe('with the camera denied', () => {
  test('the explanation leads to Settings', async () => {
    const phone = await openForm([], { cameraDenied: '1' });

    await tap('Open Settings');

    expect(phone.permissions.timesSettingsOpened()).toBe(1);
  });

  test('the scan is offered again once the camera is allowed', async () => {
    const phone = await openForm([], { cameraDenied: '1' });
    await tap('Open Settings');

    await act(() => phone.permissions.set('camera', true));

    expect(screen.getByRole('button', { name: 'Scan a book' })).toBeOnTheScreen();
  });
});
