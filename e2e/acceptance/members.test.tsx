import { deleteDocument } from '@journal/domain/sync/changes';
import { screen } from '@testing-library/react-native';
import { goTo, tap, type } from '../../mobile/test/actions.ts';
import { dad, leo } from '../../mobile/test/journal.ts';
import { deleteElsewhere, openFamily, pushAs } from './support/phones.ts';

test('when another phone deletes Leo, his open check-in does not become Dad’s', async () => {
  const { owner } = await openFamily({ journal: [dad, leo] });
  await goTo({ pathname: '/check-in', params: { memberId: leo.id } });
  await screen.findByRole('button', { name: 'Save' });

  await pushAs(owner, [deleteDocument(leo, Date.now())]);

  expect(await screen.findByText('This member is gone')).toBeOnTheScreen();
});

test('an edit of a member whom another phone has deleted says so on Save', async () => {
  const { owner, phone } = await openFamily({ journal: [dad, leo] });
  await goTo({ pathname: '/member', params: { id: leo.id } });
  await type('Name', 'Leonard');
  await deleteElsewhere(owner, phone, leo);

  await tap('Save');

  expect(await screen.findByText(/^This member was deleted on another phone/)).toBeOnTheScreen();
});
