import {
  PULL_WAIT_MS,
  pullReplySchema,
  pushReplySchema,
  type PullRequest,
  type PushRequest,
} from '@journal/domain/api/sync';
import type { Clock } from '../ports/clock.ts';
import { markAllPending, nextToPush, recordVerdicts, retryRefused } from '../store/outbox.ts';
import { storePage, type PulledPage } from '../store/pulled-page.ts';
import { CURSOR, PHOTOS_CHECKED_MS, type Cursor } from '../store/replica-state.ts';
import { readSetting } from '../store/settings.ts';
import type { Store } from '../store/store.ts';
import type { Api } from './api.ts';
import { isApiError } from './http.ts';

const TRANSFER_TIMEOUT_MS = 60_000;
const WAITING_PULL_TIMEOUT_MS = PULL_WAIT_MS + 15_000;

type PullOptions = {
  wait: boolean;
  signal?: AbortSignal;
  /** Hears, after each page, the share of the server's history that this phone has, from 0 to 1. */
  onProgress?: (progress: number) => void;
};

/** The two steps of sync. A push and a pull may run at once, but not two of either. */
export type Replicator = {
  push: (signal?: AbortSignal) => Promise<'pushed' | 'nothing-pending' | 'started-over'>;
  pull: (options: PullOptions) => Promise<'caught-up' | 'started-over'>;
};

export function createReplicator(store: Store, api: Api, clock: Clock): Replicator {
  const path = `/families/${store.familyId}/sync`;

  async function push(signal?: AbortSignal): Promise<'pushed' | 'nothing-pending'> {
    const documents = await nextToPush(store.db);
    if (documents.length === 0) return 'nothing-pending';

    const cursor = await readSetting(store.db, CURSOR);
    const body: PushRequest = { documents, seenCommits: seenCommitsOf(cursor) };
    const reply = await api.call({
      method: 'POST',
      path: `${path}/push`,
      body,
      reply: pushReplySchema,
      timeoutMs: TRANSFER_TIMEOUT_MS,
      signal,
    });

    await store.transact('server', async ({ db, saveSetting }) => {
      const cursorNow = await readSetting(db, CURSOR);
      await recordVerdicts(db, documents, reply.verdicts);
      await saveSetting(CURSOR, { ...cursorNow, pushedCommit: reply.commit });

      // A page that overtook this reply may be newer than the server's copy in a refusal.
      if (cursorNow.seq !== cursor.seq) await retryRefused(db, documents);
    });
    return 'pushed';
  }

  async function fetchPage(cursor: Cursor, wait: boolean, signal?: AbortSignal): Promise<PulledPage> {
    const body: PullRequest = { afterSeq: cursor.seq, seenCommits: seenCommitsOf(cursor), wait };
    const timeoutMs = wait ? WAITING_PULL_TIMEOUT_MS : TRANSFER_TIMEOUT_MS;

    const sentMs = clock.nowMs();
    const reply = await api.call({
      method: 'POST',
      path: `${path}/pull`,
      body,
      reply: pullReplySchema,
      timeoutMs,
      signal,
    });
    const receivedMs = clock.nowMs();
    return { ...reply, receivedMs, isFresh: Math.abs(receivedMs - sentMs) <= timeoutMs };
  }

  async function pull({ wait, signal, onProgress }: PullOptions): Promise<'caught-up'> {
    async function keep(page: PulledPage): Promise<void> {
      await store.transact('server', (transaction) => storePage(transaction, page));
      onProgress?.(page.seq < page.headSeq ? page.seq / page.headSeq : 1);
    }

    const cursor = await readSetting(store.db, CURSOR);
    let page = await fetchPage(cursor, wait, signal);

    // The next page travels while this one is stored.
    while (page.seq < page.headSeq) {
      const afterPage = { ...cursor, seq: page.seq, pulledCommit: page.commit };
      [, page] = await Promise.all([keep(page), fetchPage(afterPage, false, signal)]);
    }
    await keep(page);
    return 'caught-up';
  }

  /** A server that lacks a commit we saw was restored from an older copy: it gets all we have, and we all it has. */
  async function startOverIfRestored(error: unknown): Promise<'started-over'> {
    if (!isApiError(error, 'unknown-commit')) throw error;

    await store.transact('local', async ({ db, saveSetting }) => {
      await markAllPending(db);
      await saveSetting(CURSOR, CURSOR.fallback);
      await saveSetting(PHOTOS_CHECKED_MS, null);
    });
    return 'started-over';
  }

  return {
    push: (signal) => push(signal).catch(startOverIfRestored),
    pull: (options) => pull(options).catch(startOverIfRestored),
  };
}

function seenCommitsOf({ pulledCommit, pushedCommit }: Cursor): string[] {
  return [pulledCommit, pushedCommit].filter((commit) => commit !== null);
}
