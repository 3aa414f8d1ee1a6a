import { tokensSchema } from '@journal/domain/api/auth';
import { isApiError, send, type ApiRequest, type HttpServices } from './http.ts';

/** The server, as one signed-in account calls it. Failures are thrown as `ApiError`. */
export type Api = {
  call: <Reply>(request: ApiRequest<Reply>) => Promise<Reply>;
  /** For requests that native code makes, such as a photo's upload. */
  withAuthorization: <Result>(request: (headers: Record<string, string>) => Promise<Result>) => Promise<Result>;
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

  const withFreshToken: Api['withAuthorization'] = async (request) => {
    const token = await accessTokenOtherThan();
    try {
      return await request({ authorization: `Bearer ${token}` });
    } catch (error) {
      if (!isApiError(error, 'unauthenticated')) throw error;
      return request({ authorization: `Bearer ${await accessTokenOtherThan(token)}` });
    }
  };

  const withAuthorization: Api['withAuthorization'] = async (request) => {
    try {
      return await withFreshToken(request);
    } catch (error) {
      if (isApiError(error, 'sign-in-expired')) credentials.onLockedOut('sign-in-expired');
      if (isApiError(error, 'family-access-lost')) credentials.onLockedOut('family-access-lost');
      throw error;
    }
  };

  return { withAuthorization, call: (request) => withAuthorization((headers) => send(services, request, headers)) };
}
