import { randomInt } from 'node:crypto';
import { JOIN_CODE_LENGTH, type Family, type Invite } from '@journal/domain/api/families';
import { DAY_MS } from '@journal/domain/days';
import { lockAccount } from '../accounts/accounts.ts';
import { keyedHash } from '../auth/keyed-hash.ts';
import type { Context } from '../context.ts';
import type { Db } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { assertOwner, lockFamilyOf, type Caller } from './access.ts';
import { findFamilyOf, toFamily } from './family.ts';

/** Without 0, O, 1, I and L, which are taken for each other. */
const ALPHABET = 'ABCDEFGHJKMNPQRSTUVWXYZ23456789';

export const NO_INVITE = { joinCodeHash: null, joinCodeExpiresAt: null };

/** A family has one code at a time: a new one replaces the last. */
export function createInvite({ clock, config, db }: Context, caller: Caller): Promise<Invite> {
  const code = Array.from({ length: JOIN_CODE_LENGTH }, () => ALPHABET.charAt(randomInt(ALPHABET.length))).join('');
  const expiresAt = new Date(clock.nowMs() + DAY_MS);

  return db.transaction().execute(async (trx) => {
    assertOwner(await lockFamilyOf(trx, caller), caller, 'invite someone');
    await trx
      .updateTable('families')
      .set({ joinCodeHash: keyedHash(config, 'join', code), joinCodeExpiresAt: expiresAt })
      .where('id', '=', caller.familyId)
      .execute();
    return { code, expiresAt: expiresAt.toISOString() };
  });
}

export function joinFamily({ clock, config, db }: Context, accountId: string, code: string): Promise<Family> {
  const joinCodeHash = keyedHash(config, 'join', code);
  const now = new Date(clock.nowMs());

  return db.transaction().execute(async (trx) => {
    await lockAccount(trx, accountId);
    const current = await findFamilyOf(trx, accountId);
    if (current && (await isRepeat(trx, accountId, joinCodeHash))) return toFamily(current, clock.nowMs());
    if (current) throw new ApiError('conflict', 'You are already in a family. Leave it before you join another.');

    const family = await trx
      .updateTable('families')
      .set(NO_INVITE)
      .where('joinCodeHash', '=', joinCodeHash)
      .where('joinCodeExpiresAt', '>', now)
      .returningAll()
      .executeTakeFirst();
    if (!family) throw new ApiError('wrong-code', 'That code is wrong, used or out of date. Ask for a new one.');

    await trx.insertInto('adults').values({ accountId, familyId: family.id, joinedAt: now, joinCodeHash }).execute();
    return toFamily(family, clock.nowMs());
  });
}

async function isRepeat(db: Db, accountId: string, joinCodeHash: string): Promise<boolean> {
  const adult = await db.selectFrom('adults').selectAll().where('accountId', '=', accountId).executeTakeFirst();
  return adult?.joinCodeHash === joinCodeHash;
}
