import type { ReadingMode } from '../documents.ts';
import type { Span } from './span.ts';

export type ChosenBook = {
  id: string;
  title: string;
  author: string | null;
  coverImageKey: string | null;
  totalPages: number | null;
  /** The page after the one where the reader stopped. */
  resumePage: number | null;
  /** "Read to the end" as someone set it, and whether the pages reached the last one at the time. */
  mark?: { isOn: boolean; wasAtLastPage: boolean };
};

/** What the editor holds. It is plain JSON, because a half-written check-in is stored. */
export type CheckInValues = {
  span: Span;
  timer: 'unused' | 'started' | 'stopped';
  books: ChosenBook[];
  /** `suggested` books give way to the first that is picked. A saved check-in has room for a `single` one. */
  bookChoice: 'suggested' | 'several' | 'single';
  coReaderIds: string[];
  mode: ReadingMode | null;
  pageFrom: string;
  pageTo: string;
  rating: number | null;
  thoughts: string;
};
