import { addEventListener, configure } from '@react-native-community/netinfo';
import type { Network } from '../ports/network.ts';
import { onlyChanges } from './connection-changes.ts';

export function deviceNetwork(serverUrl: string): Network {
  // Left alone, netinfo would probe an address of Google's.
  configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
    reachabilityShortTimeout: 30_000,
    reachabilityLongTimeout: 300_000,
  });

  return {
    // Expo's fetch unpacks gzip, and has no time-out of its own to cut a waiting pull short.
    fetch: (url, init) => fetch(url, { credentials: 'omit', ...init }),
    onChange: (listener) => addEventListener(onlyChanges(listener)),
  };
}
