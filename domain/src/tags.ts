import { differenceBy, uniqBy } from 'es-toolkit/array';
import { searchKey } from './search-key.ts';
import { cleanText } from './text.ts';

const SEPARATORS = /[,;，、；\n]/;

/** `tags`, and those of `more` that are not among them in any spelling. */
export function withTags(tags: readonly string[], more: readonly string[]): string[] {
  return [...tags, ...differenceBy(uniqBy(more, searchKey), tags, searchKey)];
}

/** A tag that the family already uses keeps their spelling, so that "bedtime" does not split off from "Bedtime". */
export function readTypedTags(typed: string, familyTags: readonly string[]): string[] {
  const tags = typed.split(SEPARATORS).map(cleanText).filter(Boolean);
  return tags.map((tag) => {
    const key = searchKey(tag);
    return familyTags.find((known) => searchKey(known) === key) ?? tag;
  });
}

/** The family's tags that a book lacks, and that hold what is being typed. */
export function suggestTags(familyTags: readonly string[], tags: readonly string[], typed: string): string[] {
  const key = searchKey(typed);
  return differenceBy(familyTags, tags, searchKey).filter((tag) => searchKey(tag).includes(key));
}
