import { z } from 'zod';

// With the u flag a whole pair is one code point, so only half of one falls in the surrogate range.
const UNSTORABLE = /[\0\uD800-\uDFFF]/gu;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** Trims, and drops what a paste can bring along but no database keeps: NUL and half an emoji. */
export function cleanText(text: string): string {
  return text.replace(UNSTORABLE, '').trim();
}

/** "1 book", "2,000 books". */
export function plural(count: number, one: string, many: string = `${one}s`): string {
  return `${count.toLocaleString('en')} ${count === 1 ? one : many}`;
}

/** "Mia", "Mia and Leo", "Mia, Leo and Dad". */
export function joinWithAnd(words: readonly string[]): string {
  if (words.length < 2) return words.join('');
  return [words.slice(0, -1).join(', '), ...words.slice(-1)].join(' and ');
}

/** Text as a document holds it. `name` is how messages call it: "a title". */
export function textSchema(name: string, limit: number): z.ZodString {
  return z
    .string(`Enter ${name}.`)
    .min(1, `Enter ${name}.`)
    .refine((text) => countCodePoints(text) <= limit, `Keep ${name} within ${plural(limit, 'character')}.`)
    .refine((text) => text.search(UNSTORABLE) === -1, `Retype ${name}: it holds a character that cannot be stored.`);
}
