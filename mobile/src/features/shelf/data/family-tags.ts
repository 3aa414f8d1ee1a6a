import { searchKey } from '@journal/domain/search-key';
import { uniqBy } from 'es-toolkit/array';
import { sql } from 'kysely';
import { IS_ON_A_SHELF } from '../../../store/shelf.ts';
import type { Database } from '../../../store/tables.ts';

/** They are searched at each keystroke, and an import can bring thousands. */
const MOST_TAGS = 300;

/** The tags of the family's other books, the most used first, each in its most used spelling. */
export async function listFamilyTags(db: Database, exceptBookId = ''): Promise<string[]> {
  const { rows } = await sql<{ tag: string }>`
    select value as tag from books, json_each(books.tags)
    where ${IS_ON_A_SHELF} and books.id != ${exceptBookId}
    group by value order by count(*) desc, value limit ${MOST_TAGS}
  `.execute(db);

  const spellings = rows.map(({ tag }) => tag);
  return uniqBy(spellings, searchKey);
}
