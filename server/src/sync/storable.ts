const DEEPEST_NESTING = 20;

/**
 * Whether a parsed JSON value comes out of PostgreSQL and every phone as it went in. JSON itself allows what they do
 * not: NUL, half an emoji, a number too large to hold, nesting without end, and a key that replaces a prototype.
 */
export function isStorable(value: unknown, depth: number = 0): boolean {
  if (typeof value === 'string') return value.isWellFormed() && !value.includes('\0');
  if (typeof value === 'number') return Number.isFinite(value);
  if (typeof value !== 'object' || value === null) return true;
  if (depth === DEEPEST_NESTING) return false;

  return Object.entries(value).every(
    ([key, inner]) => key !== '__proto__' && isStorable(key) && isStorable(inner, depth + 1),
  );
}
