const DEEPEST_NESTING = 20;

/** A book has up to about 50. A merge works through every one, however small the edit that was pushed. */
const MOST_VALUES = 500;

/**
 * Whether a parsed JSON value comes out of PostgreSQL and every phone as it went in. JSON itself allows what they do
 * not: NUL, half an emoji, a number too large to hold, nesting or fields without end, and a key that replaces a prototype.
 */
export function isStorable(document: unknown): boolean {
  let valueCount = 0;

  function check(value: unknown, depth: number): boolean {
    valueCount += 1;
    if (valueCount > MOST_VALUES) return false;

    if (typeof value === 'string') return isStorableText(value);
    if (typeof value === 'number') return Number.isFinite(value);
    if (typeof value !== 'object' || value === null) return true;
    if (depth === DEEPEST_NESTING) return false;
    if (Array.isArray(value)) return value.every((inner) => check(inner, depth + 1));

    return Object.entries(value).every(
      ([key, inner]) => key !== '__proto__' && isStorableText(key) && check(inner, depth + 1),
    );
  }

  return check(document, 0);
}

function isStorableText(text: string): boolean {
  return text.isWellFormed() && !text.includes('\0');
}
