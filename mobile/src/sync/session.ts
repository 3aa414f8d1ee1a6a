import { signInReplySchema } from '@journal/domain/api/auth';
import { familySchema, type Family } from '@journal/domain/api/families';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LockOut } from './api.ts';
import { send, type ApiRequest } from './http.ts';
import { openJournal, type Disposal, type JournalServices, type OpenJournal } from './open-journal.ts';
import { createSignIn, readSavedSignIn, type SignIn, type SignInServices } from './sign-in.ts';

export type InFamily = { stage: 'in-family'; signIn: SignIn; family: Family; journal: OpenJournal };

export type SessionState =
  { stage: 'closed' } | { stage: 'signed-out'; reason?: LockOut } | { stage: 'no-family'; signIn: SignIn } | InFamily;

/** Who uses this phone, and every way in and out. */
export type Session = {
  state: StoreApi<SessionState>;
  /** Carries on from the saved sign-in, if there is one. It needs no network. */
  open: () => Promise<void>;
  close: () => Promise<void>;
  requestCode: (email: string) => Promise<void>;
  verifyCode: (email: string, code: string) => Promise<void>;
  startFamily: () => Promise<void>;
  joinFamily: (code: string) => Promise<void>;
  leaveFamily: () => Promise<void>;
  deleteAccount: (code: string) => Promise<void>;
  signOut: () => Promise<void>;
};

export function createSession(services: SignInServices & JournalServices): Session {
  const state = createStore<SessionState>(() => ({ stage: 'closed' }));

  function currentSignIn(): SignIn {
    const current = state.getState();
    if (!('signIn' in current)) throw new Error('No one is signed in.');
    return current.signIn;
  }

  function currentJournal(): OpenJournal | undefined {
    const current = state.getState();
    return current.stage === 'in-family' ? current.journal : undefined;
  }

  async function enter(signIn: SignIn, family: Family | null): Promise<void> {
    if (!family) return state.setState({ stage: 'no-family', signIn }, true);

    const journal = await openJournal(services, family, signIn.api);
    state.setState({ stage: 'in-family', signIn, family, journal }, true);
  }

  /** The screens go first, so that none of them reads a closed store. */
  async function exitTo(next: SessionState, disposal: Disposal): Promise<void> {
    const journal = currentJournal();
    if (next.stage === 'signed-out') await currentSignIn().forget();

    state.setState(next, true);
    await journal?.close(disposal);
  }

  function onLockedOut(reason: LockOut): void {
    const disposal = reason === 'sign-in-expired' ? 'keep' : 'erase-unless-unsent';
    exitTo({ stage: 'signed-out', reason }, disposal).catch((error) => services.monitor.report('store', error));
  }

  async function enterFamily(path: string, body?: unknown): Promise<void> {
    const signIn = currentSignIn();
    const family = await signIn.api.call({ method: 'POST', path, body, reply: familySchema });
    await signIn.saveFamily(family);
    await enter(signIn, family);
  }

  /** Sync stops first, or its waiting pull would take our own leaving for lost access. */
  async function giveUpAccess(request: Omit<ApiRequest<undefined>, 'reply'>): Promise<void> {
    await currentJournal()?.sync.stop();
    try {
      await currentSignIn().api.call({ ...request, reply: z.undefined() });
    } catch (error) {
      currentJournal()?.sync.start();
      throw error;
    }
  }

  return {
    state,
    async open() {
      const saved = await readSavedSignIn(services.secureStore);
      if (saved) await enter(createSignIn(services, saved, onLockedOut), saved.family);
      else state.setState({ stage: 'signed-out' }, true);
    },
    close: () => exitTo({ stage: 'closed' }, 'keep'),
    requestCode: (email) =>
      send(services, { method: 'POST', path: '/auth/code', body: { email }, reply: z.undefined() }),
    async verifyCode(email, code) {
      const body = { email, code };
      const reply = await send(services, { method: 'POST', path: '/auth/verify', body, reply: signInReplySchema });

      const signIn = createSignIn(services, reply, onLockedOut);
      await signIn.saveFamily(reply.family);
      await enter(signIn, reply.family);
    },
    startFamily: () => enterFamily('/families'),
    joinFamily: (code) => enterFamily('/families/join', { code }),
    async leaveFamily() {
      const current = state.getState();
      if (current.stage !== 'in-family') return;

      const { signIn, family } = current;
      await giveUpAccess({ method: 'DELETE', path: `/families/${family.id}/adults/${signIn.account.id}` });
      await signIn.saveFamily(null);
      await exitTo({ stage: 'no-family', signIn }, 'erase-unless-unsent');
    },
    async deleteAccount(code) {
      await giveUpAccess({ method: 'POST', path: '/account/delete', body: { code } });
      await exitTo({ stage: 'signed-out' }, 'erase');
    },
    async signOut() {
      // Offline this fails, and the token then lapses by itself: the phone has forgotten its only copy.
      currentSignIn()
        .revoke()
        .catch(() => undefined);
      await exitTo({ stage: 'signed-out' }, 'erase-unless-unsent');
    },
  };
}
