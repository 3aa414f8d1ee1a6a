import { randomUUID } from 'node:crypto';
import { PRODUCT_IDS } from '@journal/domain/api/purchases';
import { deleteDocument } from '@journal/domain/sync/changes';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { screen, waitFor } from '@testing-library/react-native';
import { databaseFileOf } from '../../../mobile/src/store/store.ts';
import { tap, type } from '../../../mobile/test/actions.ts';
import { renderApp, setUpPhone, type PhoneOptions } from '../../../mobile/test/render-app.tsx';
import { testServices, type TestServices } from '../../../mobile/test/stand-ins/test-services.tsx';
import { newOwner, type Parent } from '../../../server/test/sign-in.ts';
import { server } from '../../support/server.ts';

/** A phone that reaches the real server, with nothing on it yet. */
export function newPhone(): TestServices {
  return testServices({ serverUrl: server.url, fetch });
}

/** A family on the real server that holds this journal. Resolves to its owner. */
export async function newFamily({ journal = [], premium }: PhoneOptions = {}): Promise<Parent> {
  const owner = await newOwner(server);
  await pushAs(owner, journal);

  if (premium) {
    const proof = { fake: true, transactionId: randomUUID(), productId: PRODUCT_IDS.yearly, purchasedAtMs: Date.now() };
    await owner.sendToFamily('POST', '/purchases', { store: 'apple', proof: JSON.stringify(proof) });
  }
  return owner;
}

/** As if this parent had saved the documents on another phone. */
export async function pushAs(parent: Parent, documents: SyncedDocument[]): Promise<void> {
  const { verdicts } = await parent.push(documents.map((document) => ({ ...document, familyId: parent.family.id })));
  for (const verdict of verdicts) if (verdict.status === 'refused') throw new Error(verdict.reason);
}

/** Deletes a document as if on another phone, and waits until `phone` has heard of it. */
export async function deleteElsewhere(parent: Parent, phone: TestServices, document: SyncedDocument): Promise<void> {
  await pushAs(parent, [deleteDocument(document, Date.now())]);

  const disk = await phone.databases.open(databaseFileOf(parent.family.id));
  const query = `select id from documents where id = ? and body ->> 'deleted'`;
  await waitFor(async () => expect(await disk.query(query, [document.id])).toHaveLength(1));
}

/** Launches the app on this parent's phone, signed in and up to date. */
export async function openPhoneOf(parent: Parent, options: Omit<PhoneOptions, 'journal'> = {}): Promise<TestServices> {
  const { services = newPhone() } = options;
  const { documents, family } = await parent.pull();

  const signIn = { account: parent.account, refreshToken: parent.refreshToken, family };
  await setUpPhone(services, signIn, { ...options, journal: documents });
  return renderApp(services);
}

/** A new family with this journal, open on its owner's phone. */
export async function openFamily(options: PhoneOptions = {}): Promise<{ owner: Parent; phone: TestServices }> {
  const owner = await newFamily(options);
  return { owner, phone: await openPhoneOf(owner, options) };
}

export async function askForCode(email: string): Promise<void> {
  await type('Email', email);
  await tap('Email me a code');
  await screen.findByText('Check your email');
}

/** Through the sign-in screen. */
export async function signInAs(email: string): Promise<void> {
  await askForCode(email);
  await type('Code', await server.mailer.codeFor(email));
  await tap('Sign in');
}
