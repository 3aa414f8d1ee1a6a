import { familySchema } from '@journal/domain/api/families';
import { z } from 'zod';
import { defineSetting } from './settings.ts';

const cursorSchema = z.object({
  seq: z.int(),
  pulledCommit: z.string().nullable(),
  pushedCommit: z.string().nullable(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** How far this phone has got in the family's history on the server. */
export const CURSOR = defineSetting('cursor', cursorSchema, { seq: 0, pulledCommit: null, pushedCommit: null });

/** How far the server's clock is ahead of this phone's. */
export const CLOCK_OFFSET_MS = defineSetting('clockOffsetMs', z.int(), 0);

/** When this phone last had all that the server had. Null until its first sync is complete. */
export const LAST_SYNCED_MS = defineSetting('lastSyncedMs', z.number().nullable(), null);

/** The family as the server last told it. */
export const FAMILY = defineSetting('family', familySchema.nullable(), null);

/** When this phone last asked which photos the server lacks. */
export const PHOTOS_CHECKED_MS = defineSetting('photosCheckedMs', z.number().nullable(), null);
