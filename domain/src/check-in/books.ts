import type { CheckInValues, ChosenBook } from './values.ts';

/** Pages and a rating are offered only for this one. */
export function soleBookOf({ books }: Pick<CheckInValues, 'books'>): ChosenBook | undefined {
  return books.length === 1 ? books[0] : undefined;
}

export function withBookToggled(values: CheckInValues, book: ChosenBook): CheckInValues {
  const books = booksAfterTap(values, book);
  // Another book on a saved check-in corrects its title, so what was noted about the reading stays.
  if (values.bookChoice === 'single') return { ...values, books };

  const [first] = books;
  const notes = first?.id === values.books[0]?.id ? {} : blankNotesFor(first);
  return { ...values, ...notes, books, bookChoice: 'several' };
}

function booksAfterTap({ books, bookChoice }: CheckInValues, book: ChosenBook): ChosenBook[] {
  if (books.some(({ id }) => id === book.id)) return books.filter(({ id }) => id !== book.id);
  return bookChoice === 'several' ? [...books, book] : [book];
}

export function blankNotesFor(book: ChosenBook | undefined): Pick<CheckInValues, 'pageFrom' | 'pageTo' | 'rating'> {
  return { pageFrom: String(book?.resumePage ?? ''), pageTo: '', rating: null };
}
