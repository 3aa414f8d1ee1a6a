import type { Database } from '../../../store/tables.ts';

/** The ids of the documents that name a book: one member's, or else the whole family's. */
export async function idsNaming(
  db: Database,
  table: 'readings' | 'excerpts' | 'shelfEntries',
  { bookId, memberId }: { bookId: string; memberId?: string },
): Promise<string[]> {
  let query = db.selectFrom(table).select('id').distinct().where('bookId', '=', bookId);
  if (memberId) query = query.where('memberId', '=', memberId);

  const rows = await query.execute();
  return rows.map(({ id }) => id);
}
