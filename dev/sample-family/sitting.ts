import { hash } from 'node:crypto';
import type { Day } from '@journal/domain/days';
import type { FieldsOf, ReadingMode } from '@journal/domain/documents';
import type { SampleBook } from './picture-books.ts';

export type MemberName = 'Mia' | 'Leo' | 'Mum' | 'Dad';

export type Reading = { book?: SampleBook } & Pick<
  FieldsOf<'checkin'>,
  'durationMin' | 'readToEnd' | 'pageFrom' | 'pageTo' | 'rating' | 'thoughts'
>;

/** One or more books, read back to back. */
export type Sitting = {
  day: Day;
  /** Minutes after midnight. */
  startMin: number;
  readers: MemberName[];
  mode: ReadingMode;
  readings: Reading[];
};

/** From 0 up to 1. It looks random, but the same question always gets the same answer, so the sample is repeatable. */
export function chance(question: string): number {
  return hash('sha256', question, 'buffer').readUInt32BE() / 2 ** 32;
}

/** Both ends included. */
export function between(least: number, most: number, question: string): number {
  return least + Math.floor(chance(question) * (most - least + 1));
}

export function oneOf<Item>(items: readonly Item[], question: string): Item | undefined {
  return items[between(0, items.length - 1, question)];
}
