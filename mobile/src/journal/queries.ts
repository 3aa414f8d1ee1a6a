import { keepPreviousData, QueryClient, useQuery, type QueryKey } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useId } from 'react';
import { readSetting, type Setting } from '../store/settings.ts';
import type { Database } from '../store/tables.ts';
import type { Change } from '../store/transaction.ts';
import { useStore } from './journal.ts';

type Read<Data> = (db: Database) => Promise<Data>;

/** Local data is fresh until a commit says otherwise. It is cheap to read again, so it is not kept for long. */
export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', staleTime: Infinity, gcTime: 30_000, retry: false, throwOnError: true },
    },
  });
}

export async function refreshAfter(client: QueryClient, change: Change): Promise<void> {
  const keys = [['outbox'], ...change.settingKeys.map((key) => ['setting', key])];
  if (change.documents.length > 0) keys.push(['journal']);

  // A first read that is still running may have missed the commit, and invalidating alone would let it stand.
  await Promise.all(keys.map((queryKey) => client.cancelQueries({ queryKey })));
  await Promise.all(keys.map((queryKey) => client.invalidateQueries({ queryKey })));
}

/**
 * Reads from the journal, and again after each change while the screen is in view. Undefined until the first read, so
 * `read` says "nothing" with null. `key` is a name of its own and every value that `read` depends on.
 */
export function useJournalQuery<Data>(key: QueryKey, read: Read<Data>): Data | undefined {
  return useWhileInView(['journal', ...key], read);
}

/** As useJournalQuery, for what is waiting to be sent: it is read again after every commit, sync's included. */
export function useOutboxQuery<Data>(key: QueryKey, read: Read<Data>): Data | undefined {
  return useWhileInView(['outbox', ...key], read);
}

function useWhileInView<Data>(queryKey: QueryKey, read: Read<Data>): Data | undefined {
  const { db } = useStore();
  const enabled = useIsFocused();

  // Not `subscribed`: a query that is merely unsubscribed turns stale, which redraws its hidden screen.
  return useQuery({ queryKey, queryFn: () => read(db), enabled, placeholderData: keepPreviousData }).data;
}

/** Reads once, as the component appears: for what a form opens with. */
export function useLoadedOnce<Data>(read: Read<Data>): Data | undefined {
  const { db } = useStore();
  const id = useId();

  return useQuery({ queryKey: ['once', id], queryFn: () => read(db), gcTime: 0 }).data;
}

/** Undefined until the first read. Change it with `saveSetting` in `store.write`. */
export function useSetting<Value>(setting: Setting<Value>): Value | undefined {
  const { db } = useStore();

  return useQuery({ queryKey: ['setting', setting.key], queryFn: () => readSetting(db, setting) }).data;
}
