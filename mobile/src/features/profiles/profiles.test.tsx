import { screen, waitFor } from '@testing-library/react-native';
import { goTo, tap, type } from '../../../test/actions.ts';
import { aCheckIn, aMember, dad, mia } from '../../../test/journal.ts';
import { openApp, restartApp } from '../../../test/render-app.tsx';

async function openNewMember() {
  const phone = await openApp();
  await tap('Add member');
  return phone;
}

async function openEditorOf(member, journal) {
  const phone = await openApp({ journal });
  await goTo({ pathname: '/member', params: { id: member.id } });
  return phone;
}

describe('the Profile Picker', () => {
  test('tapping a member leads to their Home', async () => {
    await openApp({ journal: [mia, dad], active: null });

    await tap('Dad');

    expect(await screen.findByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
  });

  test('the app reopens on the last member', async () => {
    const phone = await openApp({ journal: [mia, dad] });
    await tap(/^Switch member/);
    await tap('Dad');
    await screen.findByRole('heading', { name: 'Dad' });

    await restartApp(phone);

    expect(screen.getByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
  });
});

describe('the member form', () => {
  test('a member needs a name', async () => {
    await openNewMember();

    await tap('Save');

    expect(await screen.findByText('Enter a name.')).toBeOnTheScreen();
  });

  test('a name past the limit is refused with the limit', async () => {
    await openNewMember();

    await type('Name', 'a'.repeat(31));

    expect(await screen.findByText('Keep a name within 30 characters.')).toBeOnTheScreen();
  });

  test('a name that another member has is refused, whatever its case', async () => {
    await openApp({ journal: [mia], active: null });
    await tap('Add member');

    await type('Name', 'mia ');

    expect(await screen.findByText(/^Another member has this name/)).toBeOnTheScreen();
  });

  test('thirty emoji fit in a name', async () => {
    await openNewMember();

    await type('Name', '🦊'.repeat(30));
    await tap('Save');

    expect(await screen.findByRole('button', { name: '🦊'.repeat(30) })).toBeOnTheScreen();
  });

  test('a birth year far ahead is refused', async () => {
    await openNewMember();

    await type(/^Birth year/, '2091');

    expect(await screen.findByText('That year is still to come.')).toBeOnTheScreen();
  });

  test('closing it after typing asks first, and can be taken back', async () => {
    const phone = await openNewMember();
    await type('Name', 'Mia');

    await tap('Close');
    await phone.dialogs.answer('Keep editing');

    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Mia');
  });

  test('discarding it adds no one', async () => {
    const phone = await openNewMember();
    await type('Name', 'Mia');

    await tap('Close');
    await phone.dialogs.answer('Discard');

    expect(await screen.findByText(/^Add each person/)).toBeOnTheScreen();
  });

  test('one of two namesakes, as two offline phones can make, keeps their name', async () => {
    await openEditorOf(mia, [mia, aMember('Mia')]);

    await type(/^Birth year/, '2019');
    await tap('Save');

    expect(await screen.findByRole('button', { name: 'Start check-in' })).toBeOnTheScreen();
  });

  test('a new name shows on Home', async () => {
    await openEditorOf(mia, [mia]);

    await type('Name', 'Amelia');
    await tap('Save');

    expect(await screen.findByRole('heading', { name: 'Amelia' })).toBeOnTheScreen();
  });
});

describe('deleting a member', () => {
  test('deleting the active one leads to the Profile Picker without them', async () => {
    const phone = await openEditorOf(mia, [mia, dad]);

    await tap('Delete member');
    await phone.dialogs.answer('Delete');

    expect(await screen.findByRole('heading', { name: 'Who’s reading?' })).toBeOnTheScreen();
    await waitFor(() => expect(screen.queryByText('Mia')).not.toBeOnTheScreen());
  });

  test('after deleting the active one from Me, picking another leads to their Home', async () => {
    const phone = await openApp({ journal: [mia, dad] });
    await goTo('/me');
    await tap(/^Mia, Child/);
    await tap('Delete member');
    await phone.dialogs.answer('Delete');

    await tap('Dad');

    expect(await screen.findByRole('heading', { name: 'Dad' })).toBeOnTheScreen();
  });

  test('those who read with them keep their minutes', async () => {
    const phone = await openEditorOf(dad, [mia, dad, aCheckIn({ readers: [dad, mia], minutes: 20 })]);

    await tap('Delete member');
    await phone.dialogs.answer('Delete');

    expect(await screen.findByRole('button', { name: 'Unknown book, 20 min, Yesterday' })).toBeOnTheScreen();
  });
});
