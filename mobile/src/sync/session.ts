import { signInReplySchema } from '@journal/domain/api/auth';
import { familySchema } from '@journal/domain/api/families';
import { limitAsync } from 'es-toolkit/promise';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LockOut } from './api.ts';
import { isApiError, send, type ApiRequest } from './http.ts';
import type { JournalServices } from './open-journal.ts';
import { enter, exit, partsOf, type SessionState } from './session-state.ts';
import { createSignIn, readSavedSignIn, type Departure, type SignIn, type SignInServices } from './sign-in.ts';

export type { InFamily, SessionState } from './session-state.ts';

export type SessionServices = SignInServices & JournalServices;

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

export function createSession(services: SessionServices): Session {
  const state = createStore<SessionState>(() => ({ stage: 'closed' }));

  // Each move waits for the one before, and does nothing if that has made it needless.
  const inTurn = limitAsync((move: () => Promise<void>) => move(), 1);

  async function open(): Promise<void> {
    if (state.getState().stage !== 'closed') return;

    const saved = await readSavedSignIn(services.secureStore);
    if (saved) await enter(state, services, createSignIn(services, saved, onLockedOut), saved.family);
    else state.setState({ stage: 'signed-out' }, true);
  }

  async function verifyCode(body: { email: string; code: string }): Promise<void> {
    if (partsOf(state).signIn) return;

    const reply = await send(services, { method: 'POST', path: '/auth/verify', body, reply: signInReplySchema });
    const signIn = createSignIn(services, reply, onLockedOut);
    await signIn.save({});
    await enter(state, services, signIn, reply.family);
  }

  async function enterFamily(path: string, body?: unknown): Promise<void> {
    const { signIn, journal } = partsOf(state);
    if (!signIn || journal) return;

    const family = await signIn.api.call({ method: 'POST', path, body, reply: familySchema });
    await signIn.save({ family, departure: undefined });
    await enter(state, services, signIn, family);
  }

  async function leaveFamily(): Promise<void> {
    const { signIn, family } = partsOf(state);
    if (!signIn || !family) return;

    await depart('leave-family', { method: 'DELETE', path: `/families/${family.id}/adults/${signIn.account.id}` });
  }

  async function depart(departure: Departure, request: Omit<ApiRequest<undefined>, 'reply'>): Promise<void> {
    const { signIn, journal } = partsOf(state);
    if (!signIn) return;

    const unanswered = signIn.departure();
    await journal?.sync.stop();
    try {
      await signIn.save({ departure });
      await signIn.api.call({ ...request, reply: z.undefined() });
    } catch (error) {
      // Someone who wants to leave and is out already has what they asked for.
      if (isApiError(error, 'family-access-lost')) return exit(state, 'leave-family');

      journal?.sync.start();
      if (!isApiError(error, 'unreachable', 'unavailable')) await signIn.save({ departure: unanswered });
      throw error;
    }
    await exit(state, departure);
  }

  async function lockOut(signIn: SignIn, reason: LockOut): Promise<void> {
    const current = partsOf(state);
    if (current.signIn !== signIn) return;

    if (signIn.departure() === 'delete-account') await exit(state, 'delete-account');
    else if (reason === 'sign-in-expired') await exit(state, reason);
    else if (current.family) await exit(state, signIn.departure() ?? reason);
  }

  function onLockedOut(signIn: SignIn, reason: LockOut): void {
    inTurn(() => lockOut(signIn, reason)).catch((error) => services.monitor.report('store', error));
  }

  return {
    state,
    open: () => inTurn(open),
    close: () => inTurn(() => exit(state, 'close')),
    requestCode: (email) =>
      send(services, { method: 'POST', path: '/auth/code', body: { email }, reply: z.undefined() }),
    verifyCode: (email, code) => inTurn(() => verifyCode({ email, code })),
    startFamily: () => inTurn(() => enterFamily('/families')),
    joinFamily: (code) => inTurn(() => enterFamily('/families/join', { code })),
    leaveFamily: () => inTurn(leaveFamily),
    deleteAccount: (code) =>
      inTurn(() => depart('delete-account', { method: 'POST', path: '/account/delete', body: { code } })),
    signOut: () => inTurn(() => exit(state, 'sign-out')),
  };
}
