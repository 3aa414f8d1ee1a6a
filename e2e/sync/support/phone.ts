import { inviteSchema } from '@journal/domain/api/families';
import { afterAll, expect, onTestFinished, vi } from 'vitest';
import { nextToPush } from '../../../mobile/src/store/outbox.ts';
import { CURSOR, LAST_SYNCED_MS } from '../../../mobile/src/store/replica-state.ts';
import { readSetting } from '../../../mobile/src/store/settings.ts';
import { createSession, type InFamily } from '../../../mobile/src/sync/session.ts';
import { testStoreServices } from '../../../mobile/test/open-test-store.ts';
import { testMonitor } from '../../../mobile/test/stand-ins/monitor.ts';
import { testNetwork } from '../../../mobile/test/stand-ins/network.ts';
import { testPhotoFiles } from '../../../mobile/test/stand-ins/photo-files.ts';
import { testSecureStore } from '../../../mobile/test/stand-ins/secure-store.ts';
import { newEmail } from '../../../server/test/sign-in.ts';
import { startRestartableServer, type RestartableServer } from './restartable-server.ts';
import { wireTo } from './wire.ts';

/** One server for all the tests of a file. */
export async function serverForTests(): Promise<RestartableServer> {
  const server = await startRestartableServer();
  afterAll(() => server.close());
  return server;
}

/** Gives up well before a waiting pull would end by itself. */
export function eventually<Result>(check: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(check, { timeout: 15_000, interval: 10 });
}

/** The app's own session, store and sync, on a phone's stand-ins. */
export class Phone {
  readonly server;
  readonly wire;
  readonly services;
  session;
  email = newEmail();

  constructor(server: RestartableServer) {
    this.server = server;
    this.wire = wireTo(server);
    const connection = { serverUrl: 'https://journal.invalid', network: testNetwork(this.wire.fetch) };
    this.services = {
      ...testStoreServices(),
      ...connection,
      photoFiles: testPhotoFiles(connection),
      secureStore: testSecureStore(),
      monitor: testMonitor(),
    };
    this.session = createSession(this.services);
    onTestFinished(() => this.session.close());
  }

  get state() {
    return this.session.state.getState();
  }

  get inFamily(): InFamily {
    if (this.state.stage !== 'in-family') throw new Error(`The phone is ${this.state.stage}.`);
    return this.state;
  }

  get store() {
    return this.inFamily.journal.store;
  }

  get photos() {
    return this.inFamily.journal.photos;
  }

  async emailedCode(): Promise<string> {
    await this.session.requestCode(this.email);
    return this.server.running().mailer.codeFor(this.email);
  }

  async signIn(): Promise<void> {
    await this.session.open();
    await this.session.verifyCode(this.email, await this.emailedCode());
  }

  async restartApp(): Promise<void> {
    await this.session.close();
    this.session = createSession(this.services);
    await this.session.open();
  }

  goOffline(): void {
    this.services.network.setOnline(false);
  }

  /** Goes online, and waits until the phone has pushed all it can and pulled all there is. */
  async sync(): Promise<void> {
    await this.store.write((writer) => writer.saveSetting(LAST_SYNCED_MS, null));
    this.services.network.setOnline(true);

    await eventually(async () => {
      expect(await readSetting(this.store.db, LAST_SYNCED_MS)).not.toBeNull();
      expect(await nextToPush(this.store.db)).toHaveLength(0);

      const { db } = this.server.running().context;
      const head = await db
        .selectFrom('families')
        .select(['headSeq as seq', 'headCommit as pulledCommit'])
        .where('id', '=', this.store.familyId)
        .executeTakeFirstOrThrow();
      expect(await readSetting(this.store.db, CURSOR)).toMatchObject(head);
    });
  }
}

export async function ownerPhone(server: RestartableServer): Promise<Phone> {
  const phone = new Phone(server);
  await phone.signIn();
  await phone.session.startFamily();
  await phone.sync();
  return phone;
}

export async function inviteFrom(owner: Phone): Promise<string> {
  const path = `/families/${owner.store.familyId}/invites`;
  return (await owner.inFamily.signIn.api.call({ method: 'POST', path, reply: inviteSchema })).code;
}

export async function partnerPhone(owner: Phone): Promise<Phone> {
  const phone = new Phone(owner.server);
  await phone.signIn();
  await phone.session.joinFamily(await inviteFrom(owner));
  await phone.sync();
  return phone;
}

/** Mum owns the family. Both phones are online and in sync. */
export async function twoPhones(server: RestartableServer): Promise<{ mum: Phone; dad: Phone }> {
  const mum = await ownerPhone(server);
  return { mum, dad: await partnerPhone(mum) };
}

/** In the order given, and then once more, so that each has heard from all. */
export async function syncAll(...phones: Phone[]): Promise<void> {
  for (const phone of [...phones, ...phones]) await phone.sync();
}

/** Leaves the phones with the same journal and no connection. */
export async function syncAndPart(...phones: Phone[]): Promise<void> {
  await syncAll(...phones);
  for (const phone of phones) phone.goOffline();
}
