import {
  PULL_WAIT_MS,
  pullReplySchema,
  pushReplySchema,
  type PullReply,
  type PullRequest,
  type PushRequest,
} from '@journal/domain/api/sync';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { mergeDocuments } from '@journal/domain/sync/merge';
import { isEqual } from 'es-toolkit/predicate';
import type { Clock } from '../ports/clock.ts';
import { readDocuments } from '../store/documents.ts';
import { markAllPending, nextToPush, recordVerdicts, retryRefused } from '../store/outbox.ts';
import {
  CLOCK_OFFSET_MS,
  CURSOR,
  FAMILY,
  LAST_SYNCED_MS,
  PHOTOS_CHECKED_MS,
  type Cursor,
} from '../store/replica-state.ts';
import { readSetting } from '../store/settings.ts';
import type { Store } from '../store/store.ts';
import type { Transaction } from '../store/transaction.ts';
import type { Api } from './api.ts';
import { isApiError, type ApiRequest } from './http.ts';

const TRANSFER_TIMEOUT_MS = 60_000;
const WAITING_PULL_TIMEOUT_MS = PULL_WAIT_MS + 15_000;

/** The two steps of sync. A push and a pull may run at once, but not two of either. */
export type Replicator = {
  push: (signal?: AbortSignal) => Promise<'pushed' | 'nothing-pending'>;
  /** Resolves to the share of the server's history that this phone now has, from 0 to 1. */
  pull: (options: { wait: boolean; signal?: AbortSignal }) => Promise<number>;
};

export function createReplicator(store: Store, api: Api, clock: Clock): Replicator {
  const path = `/families/${store.familyId}/sync`;

  /** A server that lacks a commit we saw was restored from an older copy: it gets all we have, and we all it has. */
  async function callOrStartOver<Reply>(request: ApiRequest<Reply>): Promise<Reply | undefined> {
    try {
      return await api.call(request);
    } catch (error) {
      if (!isApiError(error, 'unknown-commit')) throw error;

      await store.transact('local', async ({ db, saveSetting }) => {
        await markAllPending(db);
        await saveSetting(CURSOR, CURSOR.fallback);
        await saveSetting(PHOTOS_CHECKED_MS, null);
      });
      return undefined;
    }
  }

  return {
    async push(signal) {
      const documents = await nextToPush(store.db);
      if (documents.length === 0) return 'nothing-pending';

      const cursor = await readSetting(store.db, CURSOR);
      const body: PushRequest = { documents, seenCommits: seenCommitsOf(cursor) };
      const reply = await callOrStartOver({
        method: 'POST',
        path: `${path}/push`,
        body,
        reply: pushReplySchema,
        timeoutMs: TRANSFER_TIMEOUT_MS,
        signal,
      });
      if (!reply) return 'pushed';

      await store.transact('server', async ({ db, saveSetting }) => {
        const cursorNow = await readSetting(db, CURSOR);
        await recordVerdicts(db, documents, reply.verdicts);
        await saveSetting(CURSOR, { ...cursorNow, pushedCommit: reply.commit });

        // A page that overtook this reply may be newer than the server's copy in a refusal.
        if (cursorNow.seq !== cursor.seq) await retryRefused(db, documents);
      });
      return 'pushed';
    },

    async pull({ wait, signal }) {
      const cursor = await readSetting(store.db, CURSOR);
      const body: PullRequest = { afterSeq: cursor.seq, seenCommits: seenCommitsOf(cursor), wait };
      const timeoutMs = wait ? WAITING_PULL_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;
      const sentMs = clock.nowMs();
      const page = await callOrStartOver({
        method: 'POST',
        path: `${path}/pull`,
        body,
        reply: pullReplySchema,
        timeoutMs,
        signal,
      });
      if (!page) return 0;

      const receivedMs = clock.nowMs();
      await store.transact('server', async (transaction) => {
        await storePage(transaction, page, receivedMs);

        // A reply that lay unread while the app was suspended no longer tells the time.
        const isFresh = Math.abs(receivedMs - sentMs) <= timeoutMs;
        if (isFresh) await transaction.saveSetting(CLOCK_OFFSET_MS, page.serverTimeMs - receivedMs);
      });
      return page.seq < page.headSeq ? page.seq / page.headSeq : 1;
    },
  };
}

function seenCommitsOf({ pulledCommit, pushedCommit }: Cursor): string[] {
  return [pulledCommit, pushedCommit].filter((commit) => commit !== null);
}

async function storePage(transaction: Transaction, page: PullReply, receivedMs: number): Promise<void> {
  const { db, saveSetting } = transaction;
  if (page.documents.length > 0) await mergeIn(transaction, page.documents);

  await saveSetting(CURSOR, { ...(await readSetting(db, CURSOR)), seq: page.seq, pulledCommit: page.commit });
  await saveSetting(FAMILY, page.family);
  if (page.seq === page.headSeq) await saveSetting(LAST_SYNCED_MS, receivedMs);
}

async function mergeIn({ db, storeDocuments }: Transaction, pulled: SyncedDocument[]): Promise<void> {
  const ids = pulled.map(({ id }) => id);
  const stored = await readDocuments(db, ids);

  const changed = pulled.flatMap((theirs) => {
    const ours = stored.get(theirs.id);
    if (!ours) return [theirs];
    if (isEqual(ours, theirs)) return [];

    const merged = mergeDocuments(ours, theirs);
    return isEqual(merged, ours) ? [] : [merged];
  });
  await storeDocuments(changed, stored);
  await retryRefused(db, pulled);
}
