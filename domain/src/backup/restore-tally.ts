import type { RestoreSummary } from '../api/backups.ts';
import { isLive } from '../documents.ts';
import type { SyncedDocument } from '../sync/envelope.ts';

/** Counts what a restore brings back, part by part. */
export class RestoreTally {
  readonly #counts = { members: 0, checkIns: 0, excerpts: 0, plans: 0, others: 0 };
  readonly #bookIds = new Set<string>();

  add(returning: SyncedDocument[]): void {
    for (const document of returning) {
      if (isLive(document, 'shelfEntry')) this.#bookIds.add(document.bookId);
      else if (document.type === 'book') this.#bookIds.add(document.id);
      else if (document.type === 'member') this.#counts.members += 1;
      else if (document.type === 'checkin') this.#counts.checkIns += 1;
      else if (document.type === 'excerpt') this.#counts.excerpts += 1;
      else if (document.type === 'plan') this.#counts.plans += 1;
      else this.#counts.others += 1;
    }
  }

  summary(): RestoreSummary {
    return { ...this.#counts, books: this.#bookIds.size };
  }
}
