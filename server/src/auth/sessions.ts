import { hash, randomBytes } from 'node:crypto';
import type { Tokens } from '@journal/domain/api/auth';
import { DAY_MS } from '@journal/domain/days';
import type { Expression } from 'kysely';
import type { Context } from '../context.ts';
import type { Db, DbTransaction } from '../db/database.ts';
import { ApiError } from '../http/api-error.ts';
import { signAccessToken } from './access-tokens.ts';

/** Counted from the last refresh, so only a phone left in a drawer is signed out. */
const SESSION_LIFE_MS = 180 * DAY_MS;

export function signInExpired(): ApiError {
  return new ApiError('sign-in-expired', 'Your sign-in has expired. Sign in again.');
}

export function startSession(context: Context, accountId: string): Promise<Tokens> {
  return context.db.transaction().execute(async (trx) => {
    const session = await trx
      .insertInto('sessions')
      .values({ accountId, expiresAt: new Date(context.clock.nowMs() + SESSION_LIFE_MS) })
      .returning(['id', 'accountId'])
      .executeTakeFirstOrThrow();
    return issueTokens(context, trx, session, null);
  });
}

/**
 * A token works until a successor is first used, since the reply that carries one can be lost. Repeats give it several
 * successors, and the first of them to be used retires the rest.
 */
export function refreshSession(context: Context, refreshToken: string): Promise<Tokens> {
  const tokenHash = hashToken(refreshToken);
  const nowMs = context.clock.nowMs();

  return context.db.transaction().execute(async (trx) => {
    // The token is looked up again once we hold the lock, since the refresh that we waited for may have retired it.
    await trx.selectFrom('sessions').select('id').where('id', '=', sessionIdOf(trx, tokenHash)).forUpdate().execute();
    const session = await trx
      .updateTable('sessions')
      .set({ expiresAt: new Date(nowMs + SESSION_LIFE_MS) })
      .where('id', '=', sessionIdOf(trx, tokenHash))
      .where('expiresAt', '>', new Date(nowMs))
      .returning(['id', 'accountId'])
      .executeTakeFirst();
    if (!session) throw signInExpired();

    await trx
      .deleteFrom('refreshTokens')
      .where('sessionId', '=', session.id)
      .where('tokenHash', '!=', tokenHash)
      .where('predecessorHash', 'is distinct from', tokenHash)
      .execute();
    return issueTokens(context, trx, session, tokenHash);
  });
}

export async function endSession({ db }: Context, refreshToken: string): Promise<void> {
  const sessionId = sessionIdOf(db, hashToken(refreshToken));
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

async function issueTokens(
  context: Context,
  trx: DbTransaction,
  session: { id: string; accountId: string },
  predecessorHash: string | null,
): Promise<Tokens> {
  const refreshToken = randomBytes(32).toString('base64url');
  await trx
    .insertInto('refreshTokens')
    .values({ tokenHash: hashToken(refreshToken), sessionId: session.id, predecessorHash })
    .execute();
  return { accessToken: await signAccessToken(context, session.accountId), refreshToken };
}

function sessionIdOf(db: Db, tokenHash: string): Expression<string> {
  return db.selectFrom('refreshTokens').select('sessionId').where('tokenHash', '=', tokenHash).$asScalar();
}

/** 256 random bits need no key, so changing the server's secrets signs no one out. */
function hashToken(refreshToken: string): string {
  return hash('sha256', refreshToken, 'base64url');
}
