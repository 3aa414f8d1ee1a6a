import { z } from 'zod';
import { daysBetween, MINUTE_MS } from './days.ts';
import { LIMITS } from './limits.ts';
import { photoKeySchema } from './photo-key.ts';
import type { Envelope, SyncedDocument } from './sync/envelope.ts';
import { plural, textSchema } from './text.ts';

export const SHELF_STATUSES = ['reading', 'want', 'finished', 'paused'] as const;
export type ShelfStatus = (typeof SHELF_STATUSES)[number];

export const READING_MODES = ['read-to', 'together', 'read-back', 'alone'] as const;
export type ReadingMode = (typeof READING_MODES)[number];

const instantSchema = z.iso.datetime();
const pageSchema = z
  .int('Enter a whole number.')
  .min(1, 'Pages start at 1.')
  .max(LIMITS.pages, `A book can have up to ${plural(LIMITS.pages, 'page')}.`);

export const memberSchema = z.object({
  name: textSchema('a name', LIMITS.memberName),
  role: z.enum(['parent', 'child']),
  avatarKey: textSchema('an avatar', 40),
  birthYear: z.int('Enter a year, such as 2019.').min(1900, 'Enter a year, such as 2019.').max(9999).nullish(),
  createdAt: instantSchema,
});

export const bookSchema = z.object({
  title: textSchema('a title', LIMITS.title),
  author: textSchema('an author', LIMITS.author).nullish(),
  publisher: textSchema('a publisher', LIMITS.publisher).nullish(),
  isbn: z
    .string()
    .regex(/^\d{13}$/)
    .nullish(),
  coverImageKey: photoKeySchema.nullish(),
  totalPages: pageSchema.nullish(),
  tags: z
    .array(textSchema('a tag', LIMITS.tag))
    .max(LIMITS.tagsPerBook, `A book can have up to ${LIMITS.tagsPerBook} tags.`),
  createdAt: instantSchema,
});

const shelfEntrySchema = z.object({
  memberId: z.uuid(),
  bookId: z.uuid(),
  status: z.enum(SHELF_STATUSES),
  createdAt: instantSchema,
});

export function durationMinOf(startMs: number, endMs: number): number {
  return Math.round((endMs - startMs) / MINUTE_MS);
}

/** Besides these, a check-in has a field for each reader: see readers.ts. */
export const checkInSchema = z
  .object({
    bookId: z.uuid().nullish(),
    sittingId: z.uuid().nullish(),
    startAt: instantSchema,
    endAt: instantSchema,
    utcOffsetMin: z
      .int()
      .min(-16 * 60)
      .max(16 * 60),
    durationMin: z
      .int()
      .min(1, 'A check-in lasts at least a minute.')
      .max(LIMITS.checkInMin, `A check-in lasts up to ${LIMITS.checkInMin} minutes.`),
    mode: z.enum(READING_MODES).nullish(),
    readToEnd: z.boolean().nullish(),
    pageFrom: pageSchema.nullish(),
    pageTo: pageSchema.nullish(),
    rating: z.int().min(1).max(5).nullish(),
    thoughts: textSchema('your thoughts', LIMITS.thoughts).nullish(),
    createdAt: instantSchema,
  })
  .refine(({ startAt, endAt, durationMin }) => durationMin === durationMinOf(Date.parse(startAt), Date.parse(endAt)), {
    path: ['durationMin'],
    error: 'The minutes do not match the start and the finish.',
  })
  .refine(({ pageFrom, pageTo }) => !pageFrom || !pageTo || pageFrom <= pageTo, {
    path: ['pageTo'],
    error: 'The last page cannot come before the first.',
  });

export const excerptSchema = z.object({
  memberId: z.uuid(),
  bookId: z.uuid().nullish(),
  page: pageSchema.nullish(),
  text: textSchema('the excerpt', LIMITS.excerptText),
  note: textSchema('a note', LIMITS.excerptNote).nullish(),
  photoKey: photoKeySchema.nullish(),
  createdAt: instantSchema,
});

const badgeSchema = z.object({
  memberId: z.uuid(),
  code: z.string().regex(/^\w{1,40}$/),
  earnedAt: z.iso.datetime({ precision: 3 }),
});

const TARGET_RANGE = `Choose ${LIMITS.planTargetMin.least} to ${LIMITS.planTargetMin.most} minutes a day.`;

export const planSchema = z
  .object({
    memberId: z.uuid(),
    bookId: z.uuid().nullish(),
    dailyTargetMin: z
      .int(TARGET_RANGE)
      .min(LIMITS.planTargetMin.least, TARGET_RANGE)
      .max(LIMITS.planTargetMin.most, TARGET_RANGE),
    startDate: z.iso.date(),
    endDate: z.iso.date(),
    createdAt: instantSchema,
  })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'The last day cannot come before the first.',
  })
  .refine(({ startDate, endDate }) => daysBetween(startDate, endDate) < LIMITS.planDays, {
    path: ['endDate'],
    error: `A plan lasts up to ${plural(LIMITS.planDays, 'day')}.`,
  });

export const feedbackSchema = z.object({
  text: textSchema('your feedback', LIMITS.feedback),
  appVersion: textSchema('the app version', 40),
  sentAt: instantSchema,
});

/** A photo that the family chose for share cards. */
const backgroundSchema = z.object({ photoKey: photoKeySchema, createdAt: instantSchema });

export const DOCUMENT_SCHEMAS = {
  member: memberSchema,
  book: bookSchema,
  shelfEntry: shelfEntrySchema,
  checkin: checkInSchema,
  excerpt: excerptSchema,
  badge: badgeSchema,
  plan: planSchema,
  feedback: feedbackSchema,
  background: backgroundSchema,
};

export type DocumentType = keyof typeof DOCUMENT_SCHEMAS;
export type ReaderFields = Record<`reader:${string}`, boolean>;
export type FieldsOf<T extends DocumentType> = z.infer<(typeof DOCUMENT_SCHEMAS)[T]> &
  (T extends 'checkin' ? ReaderFields : unknown);
export type DocumentOf<T extends DocumentType> = Envelope & { type: T } & FieldsOf<T>;

export type Member = DocumentOf<'member'>;
export type Book = DocumentOf<'book'>;
export type ShelfEntry = DocumentOf<'shelfEntry'>;
export type CheckIn = DocumentOf<'checkin'>;
export type Excerpt = DocumentOf<'excerpt'>;
export type Plan = DocumentOf<'plan'>;
export type Feedback = DocumentOf<'feedback'>;

/** Trusts the fields: forms check them before they are stored, and the server before they reach another phone. */
export function isLive<T extends DocumentType>(
  document: SyncedDocument | undefined,
  type: T,
): document is SyncedDocument & DocumentOf<T> {
  return document?.type === type && !document.deleted;
}

/** Derived, so that two phones that shelve the same book write the same document. */
export function shelfEntryId(memberId: string, bookId: string): string {
  return `shelf:${memberId}:${bookId}`;
}

/** Derived, so that two phones award the same badge. */
export function badgeId(memberId: string, code: string): string {
  return `badge:${memberId}:${code}`;
}
