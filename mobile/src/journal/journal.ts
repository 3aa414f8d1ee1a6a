import type { Account } from '@journal/domain/api/auth';
import { createContext, use } from 'react';
import { useStore as useObserved } from 'zustand';
import type { Store } from '../store/store.ts';
import type { Api } from '../sync/api.ts';
import type { OpenJournal } from '../sync/open-journal.ts';
import type { InFamily } from '../sync/session.ts';
import type { SyncStatus } from '../sync/sync.ts';

export const InFamilyContext = createContext<InFamily | undefined>(undefined);

export function useInFamily(): InFamily {
  const inFamily = use(InFamilyContext);
  if (!inFamily) throw new Error('This screen is outside the family layout.');
  return inFamily;
}

export function useJournal(): OpenJournal {
  return useInFamily().journal;
}

export function useStore(): Store {
  return useJournal().store;
}

export function useApi(): Api {
  return useInFamily().signIn.api;
}

export function useAccount(): Account {
  return useInFamily().signIn.account;
}

export function useSyncStatus(): SyncStatus {
  return useObserved(useJournal().sync.status);
}
