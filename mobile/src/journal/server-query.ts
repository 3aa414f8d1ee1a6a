import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { ApiError, type ApiRequest } from '../sync/http.ts';
import { useApi, useSyncStatus } from './journal.ts';
import { useForeground } from './use-foreground.ts';

/** While it loads, it has neither a reply nor a failure. */
export type ServerQuery<Reply> = { reply?: Reply; failure?: string; askAgain: () => Promise<unknown> };

/** Reads what only the server knows: again whenever the screen comes into view, or the connection comes or goes. */
export function useServerQuery<Reply>(request: Omit<ApiRequest<Reply>, 'method'>): ServerQuery<Reply> {
  const api = useApi();
  const isOffline = useSyncStatus().connection === 'offline';
  const isFocused = useIsFocused();

  const { data, error, refetch } = useQuery({
    queryKey: ['server', request.path, isOffline],
    queryFn: ({ signal }) => api.call({ ...request, method: 'GET', signal }),
    staleTime: 0,
    subscribed: isFocused,
    throwOnError: (thrown) => !(thrown instanceof ApiError),
  });
  useForeground(() => {
    if (isFocused) void refetch();
  });

  return error ? { failure: error.message, askAgain: refetch } : { reply: data, askAgain: refetch };
}
