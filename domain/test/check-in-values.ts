import { checkInFormSchema } from '../src/check-in/form.ts';
import { spanUntil } from '../src/check-in/span.ts';
import type { CheckInValues, ChosenBook } from '../src/check-in/values.ts';
import { DAD, idNumbered, LEO, MIA } from './builders.ts';

export const NOW_MS = Date.parse('2027-03-02T20:00Z');

export function bookNumbered(number: number, fields: Partial<ChosenBook> = {}): ChosenBook {
  const blank = { author: null, coverImageKey: null, totalPages: null, resumePage: null };
  return { id: idNumbered(100 + number), title: `Book ${number}`, ...blank, ...fields };
}

export const pictureBook = bookNumbered(1, { totalPages: 48 });
export const chapterBook = bookNumbered(2, { totalPages: 200 });

/** Mia was read a chapter book for the last 20 minutes. */
export function editorValues(values: Partial<CheckInValues> = {}): CheckInValues {
  return {
    span: spanUntil(NOW_MS, 20),
    timer: 'unused',
    books: [chapterBook],
    bookChoice: 'several',
    coReaderIds: [],
    mode: 'read-to',
    pageFrom: '',
    pageTo: '',
    rating: null,
    thoughts: '',
    ...values,
  };
}

const members = [
  { id: MIA, role: 'child' },
  { id: LEO, role: 'child' },
  { id: DAD, role: 'parent' },
] as const;

export const miasForm = checkInFormSchema({ memberId: MIA, members, nowMs: () => NOW_MS });

export function aSitting(values: Partial<CheckInValues> = {}) {
  return miasForm.parse(editorValues(values));
}
