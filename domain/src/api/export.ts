import { z } from 'zod';

/** GET /families/:familyId/export/size. The zip is streamed, so its true size is known only at the end. */
export const exportSizeSchema = z.object({ estimatedBytes: z.number() });
export type ExportSize = z.infer<typeof exportSizeSchema>;
