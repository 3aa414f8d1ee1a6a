import { MINUTE_MS } from '@journal/domain/days';
import { jwtVerify, SignJWT } from 'jose';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api-error.ts';
import type { App } from '../http/app.ts';

export const ACCESS_TOKEN_LIFE_MS = 15 * MINUTE_MS;
const ALGORITHM = 'HS256';

export function signAccessToken({ clock, config }: Context, accountId: string): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: ALGORITHM })
    .setSubject(accountId)
    .setExpirationTime(new Date(clock.nowMs() + ACCESS_TOKEN_LIFE_MS))
    .sign(Buffer.from(config.JWT_SECRET));
}

/** Every route of `scope` then needs an access token. It is checked before the body is read. */
export function requireSignIn(scope: App, context: Context): void {
  scope.decorateRequest('accountId', '');
  scope.addHook('preParsing', async (request) => {
    const token = request.headers.authorization?.replace(/^Bearer /i, '');
    request.accountId = await accountIdOf(context, token ?? '');
  });
}

async function accountIdOf({ clock, config }: Context, token: string): Promise<string> {
  try {
    const { payload } = await jwtVerify<{ sub: string }>(token, Buffer.from(config.JWT_SECRET), {
      algorithms: [ALGORITHM],
      requiredClaims: ['sub', 'exp'],
      currentDate: new Date(clock.nowMs()),
    });
    return payload.sub;
  } catch (cause) {
    throw new ApiError('unauthenticated', 'Sign in to go on.', { cause });
  }
}
