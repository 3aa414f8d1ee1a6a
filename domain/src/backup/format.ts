import { z } from 'zod';
import { syncedDocumentSchema } from '../sync/validate.ts';

export const JOURNAL_FORMAT = { format: 'shared-reading-journal', version: 1 } as const;

/** A nightly backup, and the journal.json of an export. It holds no tombstone, account, join code or tier. */
export const journalFileSchema = z.object({
  format: z.literal(JOURNAL_FORMAT.format),
  version: z.literal(JOURNAL_FORMAT.version),
  familyId: z.uuid(),
  createdAt: z.iso.datetime(),
  documents: z.array(syncedDocumentSchema),
  photoKeys: z.array(z.string()),
});

export type JournalFile = z.infer<typeof journalFileSchema>;
