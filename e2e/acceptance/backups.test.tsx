import { deleteDocument } from '@journal/domain/sync/changes';
import { screen } from '@testing-library/react-native';
import { goTo, openTab, tap } from '../../mobile/test/actions.ts';
import { leo, mia } from '../../mobile/test/journal.ts';
import { newPartner } from '../../server/test/sign-in.ts';
import { server } from '../support/server.ts';
import { newFamily, openPhoneOf, pushAs } from './support/phones.ts';

const A_BACKUP = /, \d+:\d\d$/;

async function backedUpFamily() {
  const owner = await newFamily({ journal: [mia, leo] });
  await owner.send('POST', `/nightly/${owner.family.id}`);
  return owner;
}

async function openBackupsAs(parent) {
  await openPhoneOf(parent, { active: mia });
  await openTab('Me');
  await tap(/^Backups, Last backup: /);
}

async function previewAfterDeletingLeo() {
  const owner = await backedUpFamily();
  await pushAs(owner, [deleteDocument(leo, Date.now())]);
  await openBackupsAs(owner);
  await tap(A_BACKUP);
}

test('the owner sees what a backup would bring back', async () => {
  await previewAfterDeletingLeo();

  expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test('restoring brings a deleted member back', async () => {
  await previewAfterDeletingLeo();

  await tap('Restore');
  await screen.findByText('Restored');
  await goTo('/profiles');

  expect(await screen.findByRole('button', { name: 'Leo' })).toBeOnTheScreen();
});

test('a backup with nothing to bring back says so', async () => {
  await openBackupsAs(await backedUpFamily());

  await tap(A_BACKUP);

  expect(await screen.findByText('Nothing is missing')).toBeOnTheScreen();
});

test('another adult sees the backups and cannot pick one', async () => {
  await openBackupsAs(await newPartner(server, await backedUpFamily()));

  await screen.findByText(A_BACKUP);

  expect(screen.queryByRole('button', { name: A_BACKUP })).not.toBeOnTheScreen();
});
