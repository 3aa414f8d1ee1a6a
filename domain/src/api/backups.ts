import { z } from 'zod';

const backupSchema = z.object({ id: z.uuid(), createdAt: z.iso.datetime() });
export type Backup = z.infer<typeof backupSchema>;

/** The newest comes first. */
export const backupsReplySchema = z.object({ backups: z.array(backupSchema) });
export type BackupsReply = z.infer<typeof backupsReplySchema>;

/** What a restore would bring back, and afterwards what it did. All are 0 when nothing is missing. */
export const restoreSummarySchema = z.object({
  members: z.int(),
  /** A book that returns to several shelves counts once. */
  books: z.int(),
  /** Those that were deleted, and those that get a reader back. */
  checkIns: z.int(),
  excerpts: z.int(),
  plans: z.int(),
  /** Badges, share backgrounds, and whatever a newer app has saved. */
  others: z.int(),
});
export type RestoreSummary = z.infer<typeof restoreSummarySchema>;
