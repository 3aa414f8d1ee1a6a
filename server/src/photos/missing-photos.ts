import { sql } from 'kysely';
import type { Context } from '../context.ts';
import { listFamilyFiles } from '../files/read-files.ts';

/** The keys that a document names and the file store lacks: not yet uploaded, or lost and to be sent again. */
export async function missingPhotoKeys({ db, files }: Context, familyId: string): Promise<string[]> {
  const named = await db
    .selectFrom('documents')
    .select(sql<string>`unnest(photo_keys)`.as('key'))
    .distinct()
    .where('familyId', '=', familyId)
    .execute();
  const stored = await listFamilyFiles(files, familyId);

  const storedKeys = new Set(stored.map(({ key }) => key));
  return named
    .map(({ key }) => key)
    .filter((key) => !storedKeys.has(key))
    .sort();
}
