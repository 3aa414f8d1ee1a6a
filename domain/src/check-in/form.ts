import { z } from 'zod';
import { checkInSchema, type CheckIn, type Member } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { typedOptionalText } from '../typed.ts';
import { blankNotesFor, soleBookOf } from './books.ts';
import { isReadToEnd, typedPageSchema } from './pages.ts';
import { lengthMinOf, spanProblem, type Span } from './span.ts';
import type { CheckInValues } from './values.ts';

export type SittingBook = { id: string; readToEnd: boolean };

/** The editor's values, checked: one or more books, or none, read in one go. */
export type Sitting = Pick<CheckIn, 'mode' | 'pageFrom' | 'pageTo' | 'rating' | 'thoughts'> & {
  span: Span;
  books: SittingBook[];
  readerIds: string[];
};

type Reader = Pick<Member, 'id' | 'role'>;

/** A co-reader who was deleted while the editor was open is left out. */
export function readersAmong(members: readonly Reader[], memberId: string, coReaderIds: string[]): Reader[] {
  return members.filter(({ id }) => id === memberId || coReaderIds.includes(id));
}

export function booksReadIn(values: CheckInValues, readers: Reader[]): SittingBook[] {
  const hasChildReader = readers.some(({ role }) => role === 'child');
  return values.books.map((book) => ({ id: book.id, readToEnd: isReadToEnd(book, values, hasChildReader) }));
}

/** Reads each box of the editor by its own rule. */
export function sittingSchema(memberId: string, members: readonly Reader[]): z.ZodType<Sitting> {
  const { mode, rating, thoughts } = checkInSchema.shape;

  function gather(values: CheckInValues): unknown {
    const readers = readersAmong(members, memberId, values.coReaderIds);
    const notOffered = soleBookOf(values) ? {} : blankNotesFor(undefined);
    return { ...values, ...notOffered, books: booksReadIn(values, readers), readerIds: readers.map(({ id }) => id) };
  }

  const boxes = z.object({
    span: z.custom<Span>(),
    books: z.array(z.custom<SittingBook>()),
    readerIds: z.array(z.string()),
    mode,
    pageFrom: typedPageSchema,
    pageTo: typedPageSchema,
    rating,
    thoughts: typedOptionalText(thoughts),
  });
  return z.preprocess(gather, boxes);
}

type FormContext = { memberId: string; members: readonly Reader[]; nowMs: () => number };

/** Adds the rules that a sitting must meet to be saved. */
export function checkInFormSchema({ memberId, members, nowMs }: FormContext): z.ZodType<Sitting> {
  return sittingSchema(memberId, members).superRefine((sitting, context) => {
    for (const [field, message] of Object.entries(problemsOf(sitting, nowMs()))) {
      if (message) context.addIssue({ code: 'custom', path: [field], message });
    }
  });
}

function problemsOf(sitting: Sitting, nowMs: number): Partial<Record<keyof Sitting, string>> {
  const span = spanProblem(sitting.span, nowMs);
  return { span, books: span ? undefined : booksProblem(sitting), pageTo: pagesProblem(sitting) };
}

function booksProblem({ books, span }: Sitting): string | undefined {
  if (books.length > LIMITS.booksPerSitting) return `Choose up to ${LIMITS.booksPerSitting} books at a time.`;
  if (books.length > lengthMinOf(span)) return `Each book needs a minute, so make it ${books.length} minutes or more.`;
  return undefined;
}

function pagesProblem({ pageFrom, pageTo }: Sitting): string | undefined {
  // A box that failed its own rule arrives here as the text that was typed.
  if (typeof pageFrom !== 'number' || typeof pageTo !== 'number') return undefined;
  return pageFrom > pageTo ? `Enter page ${pageFrom} or later.` : undefined;
}
