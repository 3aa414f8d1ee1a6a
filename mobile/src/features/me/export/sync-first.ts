import { delay } from 'es-toolkit/promise';
import { z } from 'zod';
import { countUnsent } from '../../../store/outbox.ts';
import type { Api } from '../../../sync/api.ts';
import type { OpenJournal } from '../../../sync/open-journal.ts';
import { countRefusedChanges } from '../refusals/refused-changes.ts';

const LOOK_EVERY_MS = 250;
const PATIENCE_MS = 30_000;

/** Waits for as long as sync is getting changes to the server. Resolves to the number that it could not. */
export async function syncFirst({ store, sync }: OpenJournal, api: Api, signal: AbortSignal): Promise<number> {
  // Sync would wait patiently for a connection. This rejects at once if there is none.
  await api.call({ method: 'GET', path: '/health', reply: z.unknown(), signal });

  let unsentCount = await countUnsent(store.db);
  let stalledMs = 0;
  // Restarting would throw away a photo that is halfway up, so a sync that is getting through is left alone.
  if (sync.status.getState().connection === 'offline') sync.syncNow();

  while (stalledMs < PATIENCE_MS && unsentCount > (await countRefusedChanges(store.db))) {
    await delay(LOOK_EVERY_MS);
    if (signal.aborted) break;

    const countBefore = unsentCount;
    unsentCount = await countUnsent(store.db);
    stalledMs = unsentCount < countBefore ? 0 : stalledMs + LOOK_EVERY_MS;
  }
  return unsentCount;
}
