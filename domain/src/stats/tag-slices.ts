import { orderBy, uniqBy } from 'es-toolkit/array';
import { sumBy } from 'es-toolkit/math';
import { searchKey } from '../search-key.ts';
import { withPercents } from './percents.ts';

type Slice = { kind: 'tag' | 'other' | 'untagged'; name: string; minutes: number };
export type TagSlice = Slice & { percent: number };

type TaggedMinutes = { tags: readonly string[]; minutes: number };

const MOST_TAG_SLICES = 5;

/** The largest tag first. Whatever of `totalMin` no tag accounts for, unknown books included, is "Untagged". */
export function tagSlices(books: readonly TaggedMinutes[], totalMin: number): TagSlice[] {
  const tagged = books.filter(({ tags }) => tags.length > 0);
  const untaggedMin = totalMin - sumBy(tagged, ({ minutes }) => minutes);

  const slices = gatherSmallest(minutesByTag(tagged));
  if (untaggedMin > 0) slices.push({ kind: 'untagged', name: 'Untagged', minutes: untaggedMin });
  return withPercents(slices);
}

/** A book's minutes are split evenly among its tags. "Animals" and "animals" are one tag. */
function minutesByTag(books: readonly TaggedMinutes[]): Slice[] {
  const slices = new Map<string, Slice>();

  for (const book of books) {
    const tags = uniqBy(book.tags, searchKey);
    for (const name of tags) {
      const key = searchKey(name);
      const slice = slices.get(key) ?? { kind: 'tag', name, minutes: 0 };
      slice.minutes += book.minutes / tags.length;
      slices.set(key, slice);
    }
  }
  return orderBy([...slices.values()], ['minutes', 'name'], ['desc', 'asc']);
}

function gatherSmallest(slices: Slice[]): Slice[] {
  if (slices.length <= MOST_TAG_SLICES) return slices;

  const largest = slices.slice(0, MOST_TAG_SLICES - 1);
  const otherMin = sumBy(slices.slice(largest.length), ({ minutes }) => minutes);
  return [...largest, { kind: 'other', name: 'Other tags', minutes: otherMin }];
}
