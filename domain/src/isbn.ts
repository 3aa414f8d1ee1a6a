import isbn3 from 'isbn3';

const LABEL = /^ISBN(?:[- ]?1[03]\b)?/;
const SEPARATORS = /[\s.:\p{Pd}\p{Cf}\u2212]/gu;
// Ten equal digits always pass the check, and lists use them to mean "none".
const PLACEHOLDER = /^(\d)\1{9}$/;

/** The 13 digits of an ISBN as printed, typed or scanned. Undefined when the text is not a valid ISBN. */
export function normalizeIsbn(text: string): string | undefined {
  const digits = text.normalize('NFKC').trim().toUpperCase().replace(LABEL, '').replace(SEPARATORS, '');
  if (!/^(?:\d{13}|\d{9}[\dX])$/.test(digits) || PLACEHOLDER.test(digits)) return undefined;
  return isbn3.asIsbn13(digits) ?? undefined;
}
