import { hash } from 'node:crypto';
import { LIMITS } from '@journal/domain/limits';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { lockFamilyOf, type Caller } from '../families/access.ts';
import { ApiError } from '../http/api-error.ts';
import { checkJpeg } from './check-jpeg.ts';

/** Safe to repeat. The row claims the key and the space first, so that the family is not locked during a slow write. */
export async function storePhoto(context: Context, caller: Caller, key: string, bytes: Buffer): Promise<void> {
  await checkJpeg(bytes);
  await claim(context, caller, key, bytes);
  await context.files.put(key, bytes);
}

function claim({ clock, db }: Context, caller: Caller, key: string, bytes: Buffer): Promise<void> {
  const sha256 = hash('sha256', bytes);
  const uploadedAt = new Date(clock.nowMs());

  return db.transaction().execute(async (trx) => {
    const family = await lockFamilyOf(trx, caller);

    const claimed = await trx.selectFrom('photos').select('sha256').where('key', '=', key).executeTakeFirst();
    if (!claimed) await assertRoomFor(trx, family.id, bytes.length);
    else if (claimed.sha256 !== sha256) throw new ApiError('conflict', 'Another photo already has this name.');

    await trx
      .insertInto('photos')
      .values({ key, familyId: family.id, sizeBytes: bytes.length, sha256, uploadedAt })
      .onConflict((conflict) => conflict.column('key').doUpdateSet({ uploadedAt }))
      .execute();
  });
}

async function assertRoomFor(db: Db, familyId: string, sizeBytes: number): Promise<void> {
  const { usedBytes } = await db
    .selectFrom('photos')
    .select((eb) => eb.fn.sum<number | null>('sizeBytes').as('usedBytes'))
    .where('familyId', '=', familyId)
    .executeTakeFirstOrThrow();

  if ((usedBytes ?? 0) + sizeBytes > LIMITS.familyPhotoBytes) {
    const limitGb = LIMITS.familyPhotoBytes / 1024 ** 3;
    throw new ApiError('quota-exceeded', `A family can keep up to ${limitGb} GB of photos, and yours is full.`);
  }
}
