import { z } from 'zod';
import { cleanText } from './text.ts';

// Each of these turns what was typed into what a document holds, and then applies the document's own rule to it.

export function typedText(rule: z.ZodType<string, string>): z.ZodType<string, string> {
  return z.string().transform(cleanText).pipe(rule);
}

/** An empty box is null. */
export function typedOptionalText(
  rule: z.ZodType<string | null | undefined, string | null | undefined>,
): z.ZodType<string | null | undefined, string> {
  return z
    .string()
    .transform((typed): string | null | undefined => cleanText(typed) || null)
    .pipe(rule);
}

/** An empty box is null. Full-width digits and the separators of "1,200", "1.200" and "1 200" are understood. */
export function typedWholeNumber<Value extends number | null | undefined>(
  rule: z.ZodType<Value>,
): z.ZodType<Value, string> {
  return z
    .string()
    .overwrite((typed) => typed.normalize('NFKC').replace(/\s|[,.](?=\d{3}\b)/g, ''))
    .regex(/^\d*$/, 'Enter a whole number.')
    .transform((digits): unknown => (digits === '' ? null : Number(digits)))
    .pipe(rule);
}
