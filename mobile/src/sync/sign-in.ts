import { accountSchema, type Account } from '@journal/domain/api/auth';
import { familySchema } from '@journal/domain/api/families';
import { limitAsync } from 'es-toolkit/promise';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';
import type { SecureStore } from '../ports/storage.ts';
import { createApi, type Api, type LockOut } from './api.ts';
import { send, type HttpServices } from './http.ts';

const SECURE_KEY = 'signIn';

const savedSignInSchema = z.object({
  account: accountSchema,
  refreshToken: z.string(),
  family: familySchema.nullable(),
  /** What the user asked for with no answer yet. If the reply was lost, this explains the lock-out that follows. */
  departure: z.enum(['leave-family', 'delete-account']).optional(),
});
export type SavedSignIn = z.infer<typeof savedSignInSchema>;
export type Departure = NonNullable<SavedSignIn['departure']>;

export type SignInServices = HttpServices & { secureStore: SecureStore };

/** One account's sign-in on this phone, kept in secure storage so that the app opens with no network. */
export type SignIn = {
  account: Account;
  api: Api;
  departure: () => Departure | undefined;
  save: (changes: Partial<SavedSignIn>) => Promise<void>;
  /** Saves nothing more, so that a request still in flight cannot touch the sign-in that comes next. */
  close: () => void;
  /** Closes it, takes it off the phone and revokes it. */
  forget: () => Promise<void>;
};

export async function readSavedSignIn(secureStore: SecureStore): Promise<SavedSignIn | null> {
  const text = await secureStore.get(SECURE_KEY);
  const [, saved] = attempt(() => savedSignInSchema.parse(JSON.parse(text ?? '')));
  return saved;
}

export function createSignIn(
  services: SignInServices,
  { accessToken, ...initial }: SavedSignIn & { accessToken?: string },
  onLockedOut: (signIn: SignIn, reason: LockOut) => void,
): SignIn {
  let saved = initial;
  let isClosed = false;

  // One at a time, since native calls need not finish in the order in which they began.
  const store = limitAsync((value: SavedSignIn | null) => {
    const { secureStore } = services;
    return value ? secureStore.set(SECURE_KEY, JSON.stringify(value)) : secureStore.remove(SECURE_KEY);
  }, 1);

  async function save(changes: Partial<SavedSignIn>): Promise<void> {
    // Throwing also keeps a late token from being used, which would retire the one that is saved.
    if (isClosed) throw new Error('This sign-in is closed.');

    saved = { ...saved, ...changes };
    await store(saved);
  }

  const signIn: SignIn = {
    account: saved.account,
    api: createApi(services, {
      accessToken,
      refreshToken: saved.refreshToken,
      saveRefreshToken: (refreshToken) => save({ refreshToken }),
      onLockedOut: (reason) => onLockedOut(signIn, reason),
    }),
    departure: () => saved.departure,
    save,
    close() {
      isClosed = true;
    },
    async forget() {
      isClosed = true;
      await store(null);

      // Offline this fails, and the token then lapses by itself: the phone has forgotten its only copy.
      const body = { refreshToken: saved.refreshToken };
      send(services, { method: 'POST', path: '/auth/sign-out', body, reply: z.undefined() }).catch(() => undefined);
    },
  };
  return signIn;
}
