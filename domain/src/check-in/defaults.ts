import { sumBy } from 'es-toolkit/math';
import type { CheckIn, Member, ReadingMode } from '../documents.ts';
import { LIMITS } from '../limits.ts';
import { readerIdsOf } from '../readers.ts';
import { blankNotesFor } from './books.ts';
import { withMark } from './pages.ts';
import { spanOf, spanUntil, USUAL_LENGTH_MIN } from './span.ts';
import type { CheckInValues, ChosenBook } from './values.ts';

const USUALLY_READ_TO_UNTIL_AGE = 7;

type Readers = { member: Member; members: readonly Member[] };

type Start = Readers & Pick<CheckInValues, 'books' | 'bookChoice'> & { lastSitting: CheckIn[]; nowMs: number };

/** A new check-in repeats the member's last sitting, ending now. */
export function newValues({ lastSitting, books, bookChoice, nowMs, ...readers }: Start): CheckInValues {
  const last = lastSitting.at(-1);
  const lengthMin = last ? sumBy(lastSitting, ({ durationMin }) => durationMin) : USUAL_LENGTH_MIN;

  return {
    span: spanUntil(nowMs, Math.min(lengthMin, LIMITS.checkInMin)),
    timer: 'unused',
    books,
    bookChoice,
    coReaderIds: coReaderIdsIn(lastSitting, readers),
    mode: last ? (last.mode ?? null) : firstModeOf(readers.member, nowMs),
    ...blankNotesFor(books[0]),
    thoughts: '',
  };
}

function firstModeOf({ role, birthYear }: Member, nowMs: number): ReadingMode | null {
  const age = birthYear ? new Date(nowMs).getUTCFullYear() - birthYear : 0;
  return role === 'child' && age <= USUALLY_READ_TO_UNTIL_AGE ? 'read-to' : null;
}

type Saved = Readers & Pick<CheckIn, 'thoughts'> & { book: ChosenBook | undefined };

export function savedValues(checkIn: CheckIn, { book, thoughts, ...readers }: Saved): CheckInValues {
  const values: CheckInValues = {
    span: spanOf(checkIn),
    timer: 'unused',
    books: book ? [book] : [],
    bookChoice: 'single',
    coReaderIds: coReaderIdsIn([checkIn], readers),
    mode: checkIn.mode ?? null,
    pageFrom: String(checkIn.pageFrom ?? ''),
    pageTo: String(checkIn.pageTo ?? ''),
    rating: checkIn.rating ?? null,
    thoughts: thoughts ?? '',
  };
  return book ? withMark(values, book.id, checkIn.readToEnd ?? false) : values;
}

function coReaderIdsIn(checkIns: CheckIn[], { member, members }: Readers): string[] {
  const readerIds = checkIns.flatMap(readerIdsOf);
  return members.map(({ id }) => id).filter((id) => id !== member.id && readerIds.includes(id));
}
