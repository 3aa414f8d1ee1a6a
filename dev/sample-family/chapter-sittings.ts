import type { Day } from '@journal/domain/days';
import { READING_MODES, type ReadingMode } from '@journal/domain/documents';
import { clamp, sumBy } from 'es-toolkit';
import { CHAPTER_BOOKS } from './chapter-books.ts';
import type { SampleBook } from './picture-books.ts';
import { between, chance, oneOf, type Sitting } from './sitting.ts';
import { CHAPTER_THOUGHTS } from './words.ts';

export type SamplePlan = { dailyTargetMin: number; startDate: Day; endDate: Day };
type Passage = { book: SampleBook; pageFrom: number; pageTo: number };

const EVENINGS_LEFT_IN_LAST_BOOK = 14;

/** Mia reads on most evenings, and on every evening of a plan. */
export function chapterSittings(days: Day[], plans: SamplePlan[]): Sitting[] {
  const planOn = (day: Day): SamplePlan | undefined =>
    plans.find((plan) => plan.startDate <= day && day <= plan.endDate);
  const evenings = days.filter((day) => planOn(day) ?? chance(`chapter ${day}`) < 0.72);
  const passages = splitIntoPassages(evenings.length + EVENINGS_LEFT_IN_LAST_BOOK);

  return evenings.map((day, index) => {
    const passage = passages[index];
    const readToEnd = passage?.pageTo === passage?.book.totalPages;
    const mode = wayOfReading(index / evenings.length, day);
    const parent = chance(`who reads with Mia ${day}`) < 0.5 ? 'Dad' : 'Mum';

    const reading = {
      ...passage,
      readToEnd,
      durationMin: between(planOn(day)?.dailyTargetMin ?? 10, 32, `a chapter's minutes ${day}`),
      rating: readToEnd ? between(4, 5, `Mia's rating ${day}`) : undefined,
      thoughts: chance(`any thoughts on Mia ${day}`) < 0.3 ? oneOf(CHAPTER_THOUGHTS, `on Mia ${day}`) : undefined,
    };
    const hour = mode === 'alone' && chance(`after school ${day}`) < 0.4 ? 16 : 19;

    return {
      day,
      startMin: hour * 60 + between(20, 55, `Mia's start ${day}`),
      readers: mode === 'alone' ? ['Mia'] : ['Mia', parent],
      mode,
      readings: [reading],
    };
  });
}

/** Shares `count` passages among the books by their length. */
function splitIntoPassages(count: number): Passage[] {
  const pagesEach = sumBy(CHAPTER_BOOKS, (book) => book.totalPages) / count;

  return CHAPTER_BOOKS.flatMap((book) => {
    const length = Math.round(book.totalPages / pagesEach);
    return Array.from({ length }, (_, index) => ({
      book,
      pageFrom: Math.round((book.totalPages * index) / length) + 1,
      pageTo: Math.round((book.totalPages * (index + 1)) / length),
    }));
  });
}

/** Drifts from being read to towards reading alone as `progress` goes from 0 to 1. */
function wayOfReading(progress: number, day: Day): ReadingMode {
  const stage = progress * 3.6 + (chance(`way ${day}`) - 0.5) * 2.4;
  return READING_MODES[clamp(Math.floor(stage), 0, READING_MODES.length - 1)] ?? 'together';
}
