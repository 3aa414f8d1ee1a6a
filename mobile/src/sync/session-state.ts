import type { Family } from '@journal/domain/api/families';
import type { StoreApi } from 'zustand/vanilla';
import type { LockOut } from './api.ts';
import { openJournal, type Disposal, type JournalServices, type OpenJournal } from './open-journal.ts';
import type { Departure, SignIn } from './sign-in.ts';

export type InFamily = { stage: 'in-family'; signIn: SignIn; family: Family; journal: OpenJournal };

export type SessionState =
  { stage: 'closed' } | { stage: 'signed-out'; reason?: LockOut } | { stage: 'no-family'; signIn: SignIn } | InFamily;

type Exit = 'close' | 'sign-out' | Departure | LockOut;

/** Where each way out leads, and what becomes of the phone's copy of the journal. */
const EXITS: Record<Exit, { to: (signIn: SignIn) => SessionState; disposal: Disposal }> = {
  close: { to: () => ({ stage: 'closed' }), disposal: 'keep' },
  'sign-out': { to: () => ({ stage: 'signed-out' }), disposal: 'erase-unless-unsent' },
  'leave-family': { to: (signIn) => ({ stage: 'no-family', signIn }), disposal: 'erase-unless-unsent' },
  'delete-account': { to: () => ({ stage: 'signed-out' }), disposal: 'erase' },
  'sign-in-expired': { to: () => ({ stage: 'signed-out', reason: 'sign-in-expired' }), disposal: 'keep' },
  'family-access-lost': {
    to: () => ({ stage: 'signed-out', reason: 'family-access-lost' }),
    disposal: 'erase-unless-unsent',
  },
};

/** The parts that the present stage has. */
export function partsOf(state: StoreApi<SessionState>): Partial<Omit<InFamily, 'stage'>> {
  const current = state.getState();
  return 'signIn' in current ? current : {};
}

export async function enter(
  state: StoreApi<SessionState>,
  services: JournalServices,
  signIn: SignIn,
  family: Family | null,
): Promise<void> {
  if (!family) return state.setState({ stage: 'no-family', signIn }, true);

  const journal = await openJournal(services, family, signIn.api);
  journal.sync.status.subscribe(({ connection }) => {
    // The server still lets us in, so the request to depart never reached it.
    if (connection === 'online' && signIn.departure()) {
      signIn.save({ departure: undefined }).catch((error) => services.monitor.report('store', error));
    }
  });
  state.setState({ stage: 'in-family', signIn, family, journal }, true);
}

export async function exit(state: StoreApi<SessionState>, way: Exit): Promise<void> {
  const { signIn, journal } = partsOf(state);
  if (!signIn) return;

  const next = EXITS[way].to(signIn);
  if (next.stage === 'closed') signIn.close();
  if (next.stage === 'signed-out') await signIn.forget();
  if (next.stage === 'no-family') await signIn.save({ family: null, departure: undefined });

  // The screens go first, so that none of them reads a closed store.
  state.setState(next, true);
  await journal?.close(EXITS[way].disposal);
}
