import { JOURNAL_FORMAT } from '@journal/domain/backup/format';
import { toIso } from '@journal/domain/days';
import type { Db } from '../db/database.ts';
import { journalInBatches, photoKeysInJournal } from './read-journal.ts';

/** A `JournalFile`, piece by piece, with one document to a line. */
export async function* journalJson(db: Db, familyId: string, nowMs: number): AsyncGenerator<string> {
  const photoKeys = await photoKeysInJournal(db, familyId);
  const heading = JSON.stringify({ ...JOURNAL_FORMAT, familyId, createdAt: toIso(nowMs), photoKeys });
  yield `${heading.slice(0, -1)},"documents":[`;

  let separator = '\n';
  for await (const batch of journalInBatches(db, familyId)) {
    if (batch.length === 0) continue;

    yield separator + batch.map((document) => JSON.stringify(document)).join(',\n');
    separator = ',\n';
  }
  yield '\n]}\n';
}
