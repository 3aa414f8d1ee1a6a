import { screen, waitFor } from '@testing-library/react-native';
import { strFromU8, unzipSync } from 'fflate';
import { openTab, tap } from '../../mobile/test/actions.ts';
import { mia } from '../../mobile/test/journal.ts';
import { addBook } from '../../mobile/test/open-test-store.ts';
import { testServices } from '../../mobile/test/stand-ins/test-services.tsx';
import { server } from '../support/server.ts';
import { openFamily } from './support/phones.ts';

async function openExport(options = {}) {
  const { phone } = await openFamily({ journal: [mia], ...options });
  await openTab('Me');
  await tap(/^Export, /);
  return phone;
}

/** A phone whose requests to this path wait until they are released or aborted. */
function phoneHeldUpAt(path) {
  const { promise: released, resolve: release } = Promise.withResolvers();

  async function heldFetch(url, init) {
    const aborted = new Promise((resolve) => init.signal.addEventListener('abort', resolve));
    if (url.endsWith(path)) await Promise.race([released, aborted]);
    return fetch(url, init);
  }
  return { services: testServices({ serverUrl: server.url, fetch: heldFetch }), release };
}

async function sharedJournal(phone) {
  await waitFor(() => expect(phone.sharing.sharedFiles).toHaveLength(1));
  const zip = phone.files.downloads.get(phone.sharing.sharedFiles[0]);
  return strFromU8(unzipSync(zip)['journal.json']);
}

test('the export goes to the share sheet as a zip of the journal', async () => {
  const phone = await openExport();

  await tap('Export everything');

  expect(await sharedJournal(phone)).toMatch('Mia');
});

test('what was unsent is synced first', async () => {
  const { services, release } = phoneHeldUpAt('/sync/push');
  const phone = await openExport({ services, prepare: (store) => addBook(store, { title: 'Owl Babies' }) });

  await tap('Export everything');
  await screen.findByText('Syncing first…');
  release();

  expect(await sharedJournal(phone)).toMatch('Owl Babies');
});

test('it says so when something cannot be synced first', async () => {
  const phone = await openExport({ prepare: (store) => addBook(store, { title: '' }) });

  await tap('Export everything');

  expect((await phone.dialogs.find()).message).toMatch('1 change has not been synced.');
});

test('a cancelled download shares nothing, and is no error', async () => {
  const phone = await openExport({ services: phoneHeldUpAt('/export').services });
  await tap('Export everything');
  await screen.findByText(/^Downloading/);

  await tap('Cancel');

  await screen.findByRole('button', { name: 'Export everything' });
  expect(phone.sharing.sharedFiles).toEqual([]);
  expect(screen.queryByText('That didn’t work')).not.toBeOnTheScreen();
});

test('offline, it says that the server cannot be reached', async () => {
  const phone = await openExport();
  phone.network.setOnline(false);

  await tap('Export everything');

  expect(await screen.findByText(/^The server cannot be reached\. /)).toBeOnTheScreen();
});
