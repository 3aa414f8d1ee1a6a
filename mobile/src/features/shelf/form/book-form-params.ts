import { compact, uniq } from 'es-toolkit/array';
import { attempt } from 'es-toolkit/util';
import { z } from 'zod';

/** `id` is a book to edit. The rest come from Book Scan, whose `lines` are a JSON array. */
export type BookFormParams = {
  id?: string;
  title?: string;
  author?: string;
  publisher?: string;
  coverUri?: string;
  lines?: string;
  cameraDenied?: string;
};

const linesSchema = z.array(z.string()).catch([]);

/** All that was read on a cover. The proposal is among it, since a title may have been taken for the author. */
export function scannedLinesOf({ title, author, publisher, lines }: BookFormParams): string[] {
  if (lines === undefined) return [];

  // Any link can open this screen, so the JSON may be broken.
  const [, parsed] = attempt((): unknown => JSON.parse(lines));
  return uniq(compact([...linesSchema.parse(parsed), title, author, publisher]));
}
