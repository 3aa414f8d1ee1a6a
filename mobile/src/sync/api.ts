import { tokensSchema } from '@journal/domain/api/auth';
import { isApiError, send, unreachable, type ApiRequest, type HttpServices } from './http.ts';

/** The server, as one signed-in account calls it. Failures are thrown as `ApiError`. */
export type Api = {
  call: <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;
  /** For requests that native code makes, such as a photo's upload. */
  withAuthorization: <Result>(
    request: (headers: Record<string, string>) => Promise<Result>,
    signal?: AbortSignal,
  ) => Promise<Result>;
};

export type LockOut = 'sign-in-expired' | 'family-access-lost';

export type Credentials = {
  accessToken?: string;
  refreshToken: string;
  saveRefreshToken: (refreshToken: string) => Promise<void>;
  onLockedOut: (reason: LockOut) => void;
};

export function createApi(services: HttpServices, credentials: Credentials): Api {
  let { accessToken, refreshToken } = credentials;
  let refreshing: Promise<string> | undefined;

  async function rotateTokens(): Promise<string> {
    const body = { refreshToken };
    const tokens = await send(services, { method: 'POST', path: '/auth/refresh', body, reply: tokensSchema });

    // The old token works until the new one is used, so the new one is saved first.
    await credentials.saveRefreshToken(tokens.refreshToken);
    ({ accessToken, refreshToken } = tokens);
    return tokens.accessToken;
  }

  /** Requests that need a token at the same moment share one refresh. */
  async function accessTokenOtherThan(refusedToken?: string): Promise<string> {
    if (accessToken && accessToken !== refusedToken) return accessToken;

    refreshing ??= rotateTokens().finally(() => (refreshing = undefined));
    return refreshing;
  }

  const withFreshToken: Api['withAuthorization'] = async (request, signal) => {
    const token = await unlessAborted(accessTokenOtherThan(), signal);
    try {
      return await request({ authorization: `Bearer ${token}` });
    } catch (error) {
      if (!isApiError(error, 'unauthenticated')) throw error;
      return request({ authorization: `Bearer ${await unlessAborted(accessTokenOtherThan(token), signal)}` });
    }
  };

  const withAuthorization: Api['withAuthorization'] = async (request, signal) => {
    try {
      return await withFreshToken(request, signal);
    } catch (error) {
      if (isApiError(error, 'sign-in-expired')) credentials.onLockedOut('sign-in-expired');
      if (isApiError(error, 'family-access-lost')) credentials.onLockedOut('family-access-lost');
      throw error;
    }
  };

  return {
    withAuthorization,
    call: (request) => withAuthorization((headers) => send(services, request, headers), request.signal),
  };
}

/** An aborted request stops waiting for the refresh, which goes on for the others that share it. */
function unlessAborted(token: Promise<string>, signal: AbortSignal | undefined): Promise<string> {
  return new Promise((resolve, reject) => {
    const abort = (): void => reject(unreachable());
    if (signal?.aborted) abort();

    signal?.addEventListener('abort', abort);
    token.finally(() => signal?.removeEventListener('abort', abort)).then(resolve, reject);
  });
}
