import { z } from 'zod';

/** The operator's own pages, which the stores require the app to link to. */
export const aboutSchema = z.object({
  links: z.object({ terms: z.url(), privacy: z.url(), accountDeletion: z.url() }),
});
export type About = z.infer<typeof aboutSchema>;
