import { limitAsync } from 'es-toolkit/promise';
import { SCANNED_BOOKS, type ScannedBook } from '../../../store/scanned-books.ts';
import { readSetting } from '../../../store/settings.ts';
import type { Store } from '../../../store/store.ts';
import { AWAITED_COVERS, saveAnswer, saveCover } from './answers.ts';
import type { Catalogue } from './catalogue.ts';
import { changeScanned } from './scanned-list.ts';

const AT_A_TIME = 3;

export type LookUps = { retryFailed: () => void; stop: () => void };

/** Looks up each book that joins the scanned list. Covers have a queue of their own, so no title waits for one. */
export function startLookUps(store: Store, catalogue: Catalogue, onError: (error: unknown) => void): LookUps {
  const stopping = new AbortController();
  const { signal } = stopping;

  function report(error: unknown): void {
    if (!signal.aborted) onError(error);
  }

  async function lookUpBook(isbn: string): Promise<void> {
    try {
      const answer = await catalogue.findBook(isbn, signal);
      await store.write((writer) => saveAnswer(writer, isbn, answer));
    } catch (error) {
      if (!signal.aborted) await store.write((writer) => changeScanned(writer, isbn, { lookUp: 'failed' }));
      throw error;
    }
    queueCover(isbn);
  }

  async function fetchCover(isbn: string): Promise<void> {
    if (!(await readSetting(store.db, AWAITED_COVERS)).includes(isbn)) return;

    const key = await catalogue.keepCover(isbn, signal);
    await store.write((writer) => saveCover(writer, isbn, key));
  }

  const queueBook = createQueue(lookUpBook, report);
  const queueCover = createQueue(fetchCover, report);

  async function queueBooks(...states: ScannedBook['lookUp'][]): Promise<void> {
    for (const { isbn, lookUp } of await readSetting(store.db, SCANNED_BOOKS)) {
      if (states.includes(lookUp)) queueBook(isbn);
    }
  }

  async function queueUnfinished(): Promise<void> {
    await queueBooks('waiting', 'failed');
    for (const isbn of await readSetting(store.db, AWAITED_COVERS)) queueCover(isbn);
  }

  const unsubscribe = store.subscribe(({ settingKeys }) => {
    if (settingKeys.includes(SCANNED_BOOKS.key)) queueBooks('waiting').catch(report);
  });
  queueUnfinished().catch(report);

  return {
    retryFailed: () => void queueUnfinished().catch(report),
    stop() {
      unsubscribe();
      stopping.abort();
    },
  };
}

/** Works on a few ISBNs at a time. One that is in the queue already is not added again. */
function createQueue(work: (isbn: string) => Promise<void>, onError: (error: unknown) => void): (isbn: string) => void {
  const queued = new Set<string>();
  const workInTurn = limitAsync(work, AT_A_TIME);

  return (isbn) => {
    if (queued.has(isbn)) return;

    queued.add(isbn);
    workInTurn(isbn)
      .catch(onError)
      .finally(() => queued.delete(isbn));
  };
}
