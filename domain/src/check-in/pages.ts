import { checkInSchema } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { typedWholeNumber } from '../typed.ts';
import { soleBookOf } from './books.ts';
import type { CheckInValues, ChosenBook } from './values.ts';

const PICTURE_BOOK_PAGES = 48;

export const typedPageSchema = typedWholeNumber(checkInSchema.shape.pageTo);

type PageValues = Pick<CheckInValues, 'books' | 'pageFrom' | 'pageTo'>;

/** 0 for a box that holds no page. */
function pageIn(typed: string): number {
  return typedPageSchema.safeParse(typed).data ?? 0;
}

function isAtLastPage(values: PageValues): boolean {
  return pageIn(values.pageTo) >= (soleBookOf(values)?.totalPages ?? Infinity);
}

export function isPastLastPage(values: PageValues): boolean {
  return Math.max(pageIn(values.pageFrom), pageIn(values.pageTo)) > (soleBookOf(values)?.totalPages ?? Infinity);
}

/** A mark that someone set holds until the pages reach the last one, or leave it. */
export function isReadToEnd(book: ChosenBook, values: CheckInValues, hasChildReader: boolean): boolean {
  if (book.mark?.wasAtLastPage === isAtLastPage(values)) return book.mark.isOn;

  const hasPageRange = soleBookOf(values) !== undefined && pageIn(values.pageFrom) + pageIn(values.pageTo) > 0;
  if (hasPageRange) return isAtLastPage(values);

  return values.mode === 'read-to' && hasChildReader && (book.totalPages ?? Infinity) <= PICTURE_BOOK_PAGES;
}

export function withMark(values: CheckInValues, bookId: string, isOn: boolean): CheckInValues {
  const mark = { isOn, wasAtLastPage: isAtLastPage(values) };
  return { ...values, books: values.books.map((book) => (book.id === bookId ? { ...book, mark } : book)) };
}

/** Pages count inclusively, so reading resumes on the next one. */
export function pageAfter(stoppedPage: number, totalPages: number | null): number | null {
  return stoppedPage === totalPages || stoppedPage === LIMITS.pages ? null : stoppedPage + 1;
}
