import { instantOf, type Zone } from '@journal/domain/days';
import { topKeywords } from '@journal/domain/keywords/top-keywords';
import { wholeYear } from '@journal/domain/stats/years';
import { sql } from 'kysely';
import { listMembers } from './members.ts';
import { readingsIn } from './readings-in.ts';
import type { Database } from './tables.ts';

/** An excerpt records no UTC offset, so its year is read in the phone's `zone`. */
type Phone = { language: string; zone: Zone };

/** The top five words of a member's thoughts and excerpt notes in a year. It loads the word splitters. */
export async function readKeywords(db: Database, memberId: string, year: number, phone: Phone): Promise<string[]> {
  const thoughtsText = sql<string>`body ->> 'thoughts'`;
  const thoughts = await readingsIn(db, [memberId], wholeYear(year))
    .innerJoin('documents', 'documents.id', 'readings.id')
    .select(thoughtsText.as('text'))
    .where(thoughtsText, 'is not', null)
    .execute();

  const noteText = sql<string>`body ->> 'note'`;
  const notes = await db
    .selectFrom('excerpts')
    .innerJoin('documents', 'documents.id', 'excerpts.id')
    .select(noteText.as('text'))
    .where(noteText, 'is not', null)
    .where('memberId', '=', memberId)
    .where('createdMs', '>=', instantOf(`${year}-01-01T00:00`, phone.zone))
    .where('createdMs', '<', instantOf(`${year + 1}-01-01T00:00`, phone.zone))
    .execute();

  const texts = [...thoughts, ...notes].map(({ text }) => text);
  const familyNames = (await listMembers(db)).map(({ name }) => name);
  return topKeywords(texts, familyNames, phone.language);
}
