import { setTimeout } from 'node:timers/promises';
import type { PullReply } from '@journal/domain/api/sync';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { checkInFields } from '../../domain/test/builders.ts';
import { aDocument } from '../../server/test/documents.ts';
import type { Parent } from '../../server/test/sign-in.ts';

const RETRY_MS = 50;

export type BusyPhone = {
  /** The id of each document that went through, and when it did by `performance.now()`. */
  doneAtMs: Map<string, number>;
  errors: unknown[];
};

export function newCheckIn(parent: Parent): SyncedDocument {
  return aDocument(parent, 'checkin', checkInFields());
}

/** Saves one check-in after another. A failed one is not sent again, so only an acknowledgement counts. */
export function keepSaving(parent: Parent, signal: AbortSignal): BusyPhone {
  return repeat(signal, async () => {
    const checkIn = newCheckIn(parent);
    await parent.push([checkIn]);
    return [checkIn];
  });
}

/** Waits for news again and again, each time from where the last page ended. */
export function keepPulling(parent: Parent, signal: AbortSignal): BusyPhone {
  let page: PullReply | undefined;

  return repeat(signal, async () => {
    page = await parent.pull(page && { afterSeq: page.seq, seenCommits: [page.commit], wait: true });
    return page.documents;
  });
}

function repeat(signal: AbortSignal, exchange: () => Promise<SyncedDocument[]>): BusyPhone {
  const phone: BusyPhone = { doneAtMs: new Map(), errors: [] };

  async function run(): Promise<void> {
    while (!signal.aborted) {
      try {
        for (const { id } of await exchange()) phone.doneAtMs.set(id, performance.now());
      } catch (error) {
        phone.errors.push(error);
        await setTimeout(RETRY_MS);
      }
    }
  }

  void run();
  return phone;
}
