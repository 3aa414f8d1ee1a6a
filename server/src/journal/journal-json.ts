import { JOURNAL_FORMAT, journalFileSchema } from '@journal/domain/backup/format';
import { toIso } from '@journal/domain/days';
import type { SyncedDocument } from '@journal/domain/sync/envelope';
import { syncedDocumentSchema } from '@journal/domain/sync/validate';
import type { Db } from '../db/database.ts';
import { journalInBatches, photoKeysInJournal } from './read-journal.ts';

const LAST_LINE = ']}';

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
  yield `\n${LAST_LINE}\n`;
}

/** Reads what `journalJson` wrote, a piece at a time. It throws at the first fault, which may be at the very end. */
export async function* documentsInJournalJson(pieces: AsyncIterable<string>): AsyncGenerator<SyncedDocument[]> {
  let unfinishedLine = '';
  let isWhole = false;

  // Not node:readline, which also ends a line at U+2028, and JSON leaves that as it is inside a text.
  for await (const piece of pieces) {
    const [continuation = '', ...later] = piece.split('\n');
    const lines = [unfinishedLine + continuation, ...later];
    unfinishedLine = lines.pop() ?? '';

    isWhole ||= lines.includes(LAST_LINE);
    yield lines.flatMap(documentsOnLine);
  }
  if (!isWhole) throw new Error('The journal is cut short.');
}

function documentsOnLine(line: string): SyncedDocument[] {
  if (line === LAST_LINE) return [];

  const isHeading = line.endsWith('[');
  if (isHeading) return journalFileSchema.parse(JSON.parse(line + LAST_LINE)).documents;
  return [syncedDocumentSchema.parse(JSON.parse(line.replace(/,$/, '')))];
}
