import { DAY_MS, HOUR_MS } from '@journal/domain/days';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { CatalogueEntry } from './catalogue.ts';

const KEEP_FOUND_MS = 90 * DAY_MS;
/** Short, since a new book reaches Open Library some time after the shops. */
const KEEP_MISS_MS = DAY_MS;

/** Open Library allows 180 requests a minute, and a minute overlaps at most three of these periods. */
export const LOOKUPS_IN_ALL = { name: 'catalogue', tries: 60, periodMs: 30_000 };
/** 500 books with their covers, which leaves most of the hour's allowance to everyone else. */
const LOOKUPS_PER_ACCOUNT = { name: 'catalogue-account', tries: 1_000, periodMs: HOUR_MS };

export async function lookUpBook(context: Context, accountId: string, isbn: string): Promise<CatalogueEntry | null> {
  const { catalogue, clock, db } = context;
  const cached = await db
    .selectFrom('catalogueEntries')
    .select('entry')
    .where('isbn', '=', isbn)
    .where('expiresAt', '>', new Date(clock.nowMs()))
    .executeTakeFirst();
  if (cached) return cached.entry;

  const entry = await withinLimits(context, accountId, () => catalogue.findBook(isbn));
  const row = { isbn, entry, expiresAt: expiryOf(entry, clock.nowMs()) };
  await db
    .insertInto('catalogueEntries')
    .values(row)
    .onConflict((conflict) => conflict.column('isbn').doUpdateSet(row))
    .execute();
  return entry;
}

export async function lookUpCover(context: Context, accountId: string, coverId: string): Promise<Buffer | null> {
  const { catalogue, clock, db } = context;
  const cached = await db
    .selectFrom('catalogueCovers')
    .select('jpeg')
    .where('coverId', '=', coverId)
    .where('expiresAt', '>', new Date(clock.nowMs()))
    .executeTakeFirst();
  if (cached) return cached.jpeg;

  const jpeg = await withinLimits(context, accountId, () => catalogue.findCover(coverId));
  const row = { coverId, jpeg, expiresAt: expiryOf(jpeg, clock.nowMs()) };
  await db
    .insertInto('catalogueCovers')
    .values(row)
    .onConflict((conflict) => conflict.column('coverId').doUpdateSet(row))
    .execute();
  return jpeg;
}

export async function forgetExpiredLookups({ clock, db }: Context): Promise<void> {
  const now = new Date(clock.nowMs());
  await db.deleteFrom('catalogueEntries').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('catalogueCovers').where('expiresAt', '<=', now).execute();
}

function expiryOf(found: object | null, nowMs: number): Date {
  return new Date(nowMs + (found ? KEEP_FOUND_MS : KEEP_MISS_MS));
}

async function withinLimits<T>({ rateLimits }: Context, accountId: string, ask: () => Promise<T>): Promise<T> {
  await rateLimits.spend(LOOKUPS_PER_ACCOUNT, accountId);
  try {
    await rateLimits.spend(LOOKUPS_IN_ALL, 'everyone');
    return await ask();
  } catch (cause) {
    throw new ApiError('unavailable', 'The book catalogue is busy. Try again, or type the title.', { cause });
  }
}
