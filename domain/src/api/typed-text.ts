import { z } from 'zod';

const LONGEST_TYPED = 1_000;

/**
 * An address or a code as someone types it. NFKC turns the full-width letters and digits of Chinese and Japanese
 * keyboards into plain ones. Its time grows with the square of a run of accents, so the length is checked first.
 */
export function typedTextSchema(problem: string): z.ZodString {
  return z
    .string()
    .max(LONGEST_TYPED, { error: problem, abort: true })
    .overwrite((typed) => typed.normalize('NFKC').replace(/\s/g, ''));
}
