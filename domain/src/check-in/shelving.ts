import { difference, intersection } from 'es-toolkit/array';
import type { ShelfStatus } from '../documents.ts';
import type { Sitting } from './form.ts';

export function statusAfterReading(status: ShelfStatus | undefined, readToEnd: boolean): ShelfStatus {
  if (readToEnd) return 'finished';
  return status === undefined || status === 'want' ? 'reading' : status;
}

/** Only those to whom an edit brings news, so that mending a typo undoes nothing that was done to a shelf since. */
export function readersToShelveFor(opened: Sitting, saved: Sitting): string[] {
  const [before] = opened.books;
  const [after] = saved.books;
  const isNewsToAll = after?.id !== before?.id || (after?.readToEnd && !before?.readToEnd);

  return isNewsToAll ? saved.readerIds : difference(saved.readerIds, opened.readerIds);
}

/** Those who did not reach the end after all, because an edit took the mark off. */
export function readersWhoDidNotFinish(opened: Sitting, saved: Sitting): string[] {
  const [before] = opened.books;
  const [after] = saved.books;
  const isUnmarked = after?.id === before?.id && before?.readToEnd && !after?.readToEnd;

  return isUnmarked ? intersection(saved.readerIds, opened.readerIds) : [];
}
