import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { Session, SessionState } from '../sync/session.ts';

export const SessionContext = createContext<Session | undefined>(undefined);

export function useSession(): Session {
  const session = use(SessionContext);
  if (!session) throw new Error('This screen is outside the root layout.');
  return session;
}

export function useSessionState(): SessionState {
  return useStore(useSession().state);
}
