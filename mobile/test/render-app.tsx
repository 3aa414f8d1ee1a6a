import { randomUUID } from 'node:crypto';
import type { Family } from '@journal/domain/api/families';
import { isLive, type Member } from '@journal/domain/documents';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { render, screen } from '@testing-library/react-native';
import { getMockContext } from 'expo-router/testing-library';
import { FAMILY_ID } from '../../domain/test/builders.ts';
import { App } from '../src/shell/app.tsx';
import { ACTIVE_MEMBER_ID } from '../src/store/members.ts';
import { LAST_SYNCED_MS } from '../src/store/replica-state.ts';
import { openStore, type Store } from '../src/store/store.ts';
import type { SavedSignIn } from '../src/sync/sign-in.ts';
import { testServices, type TestServices } from './stand-ins/test-services.tsx';

/** Launches the whole app on a phone, and waits for its first screen. One app is on screen at a time. */
export async function renderApp(services: TestServices = testServices()): Promise<TestServices> {
  await render(<App services={services} routes={getMockContext('./mobile/src/app')} />);
  await screen.findAllByRole('heading');
  return services;
}

/** The app is killed, with no chance to save anything, and launched again. */
export async function restartApp(services: TestServices): Promise<void> {
  await killApp(services);
  await renderApp(services);
}

export async function killApp(services: TestServices): Promise<void> {
  services.databases.kill();
  await screen.unmount();
}

export type PhoneOptions = {
  journal?: SyncedDocument[];
  /** The journal's first member unless given. Null opens on the Profile Picker. */
  active?: Member | null;
  premium?: boolean;
  /** For a phone whose clock, zone or permissions a test has set. */
  services?: TestServices;
  /** Runs on the phone's store before the app is launched. */
  prepare?: (store: Store) => Promise<unknown>;
};

/** Launches the app on a signed-in phone that holds this journal and cannot reach its server. */
export async function openApp(options: PhoneOptions = {}): Promise<TestServices> {
  const { services = testServices(), premium = false } = options;
  const account = { id: randomUUID(), email: 'parent@example.com' };
  const family: Family = {
    id: FAMILY_ID,
    ownerUserId: account.id,
    createdAt: '2020-01-01T00:00:00.000Z',
    memberTier: premium ? 'premium' : 'free',
    premiumExpiresAt: premium ? '2030-01-01T00:00:00.000Z' : null,
  };

  await setUpPhone(services, { account, family, refreshToken: 'refresh-token' }, options);
  return renderApp(services);
}

/** Leaves a phone as it would be after signing in and syncing. */
export async function setUpPhone(
  services: TestServices,
  signIn: SavedSignIn & { family: Family },
  options: PhoneOptions,
) {
  const { journal = [], active = journal.find((document) => isLive(document, 'member')), prepare } = options;
  await services.secureStore.set('signIn', JSON.stringify(signIn));

  const store = await openStore(services, signIn.family.id);
  await store.transact('server', async ({ storeDocuments, saveSetting }) => {
    await storeDocuments(journal, new Map());
    await saveSetting(LAST_SYNCED_MS, services.clock.nowMs());
    await saveSetting(ACTIVE_MEMBER_ID, active?.id ?? null);
  });
  await prepare?.(store);
  await store.close();
}
