import { weekdayOf, type Day } from '@journal/domain/days';
import { sortBy } from 'es-toolkit';
import { BEDTIME_BOOKS, CHINESE_BOOKS, FAVOURITE, TANG_POEMS, type SampleBook } from './picture-books.ts';
import { between, chance, oneOf, type Reading, type Sitting } from './sitting.ts';
import { BEDTIME_THOUGHTS, CHINESE_THOUGHTS, FAVOURITE_THOUGHTS } from './words.ts';

const FAVOURITE_READINGS = 40;
const STREAK_DAYS = 6;
const SUNDAY = 0;
const SATURDAY = 6;

export function pictureBookSittings(days: Day[]): Sitting[] {
  const sundays = days.filter((day) => weekdayOf(day) === SUNDAY);
  const libraryDays = days.filter((day) => weekdayOf(day) === SATURDAY && chance(`library ${day}`) < 0.3);

  return [...bedtimes(days), ...sundays.map(chineseMorning), ...libraryDays.map(libraryStoryTime)];
}

function bedtimes(days: Day[]): Sitting[] {
  const nights = days.filter((day, index) => index >= days.length - STREAK_DAYS || chance(`bedtime ${day}`) < 0.62);
  const favouriteNights = nights.filter((_, index) => (nights.length - index) % 5 === 2).slice(-FAVOURITE_READINGS);

  return nights.map((day, index) => {
    const booksSoFar = BEDTIME_BOOKS.slice(0, 5 + Math.floor(index / 14));
    const others = sortBy(booksSoFar, [({ title }) => chance(`${title} ${day}`)]);
    const hasFavourite = favouriteNights.includes(day);
    const books = (hasFavourite ? [FAVOURITE, ...others] : others).slice(0, between(1, 3, `how many ${day}`));

    return {
      day,
      startMin: 18 * 60 + between(30, 55, `Leo's start ${day}`),
      readers: ['Leo', chance(`who reads to Leo ${day}`) < 0.55 ? 'Dad' : 'Mum'],
      mode: 'read-to',
      readings: coverToCover(books, day, hasFavourite ? FAVOURITE_THOUGHTS : BEDTIME_THOUGHTS),
    };
  });
}

function chineseMorning(day: Day, week: number): Sitting {
  const books = sortBy(CHINESE_BOOKS, [({ title }) => chance(`${title} ${day}`)]).slice(0, 1 + (week % 2));
  const poems = week % 4 === 1 ? [{ book: TANG_POEMS, durationMin: 5 }] : [];

  return {
    day,
    startMin: 9 * 60 + between(0, 45, `morning ${day}`),
    readers: ['Mia', 'Leo', 'Mum'],
    mode: 'read-to',
    readings: [...coverToCover(books, day, CHINESE_THOUGHTS), ...poems],
  };
}

function libraryStoryTime(day: Day): Sitting {
  return { day, startMin: 10 * 60 + 30, readers: ['Leo'], mode: 'read-to', readings: [{ durationMin: 30 }] };
}

/** As the editor saves them: thoughts once a sitting, and a rating only for a single book. */
function coverToCover(books: SampleBook[], day: Day, thoughts: string[]): Reading[] {
  return books.map((book, index) => ({
    book,
    durationMin: between(5, 8, `a picture book's minutes ${day}`),
    readToEnd: true,
    rating: books.length === 1 ? between(book === FAVOURITE ? 5 : 3, 5, `Leo's rating ${day}`) : undefined,
    thoughts: index === 0 && chance(`any thoughts ${day}`) < 0.3 ? oneOf(thoughts, `thoughts ${day}`) : undefined,
  }));
}
