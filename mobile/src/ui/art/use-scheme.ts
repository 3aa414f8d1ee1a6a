import { useIsDark } from '../theme.ts';
import type { Scheme } from './art-colors.ts';

/** The phone's scheme, unless one is forced: a share card looks the same whoever sends it. */
export function useScheme(forced: Scheme | undefined): Scheme {
  const isDark = useIsDark();
  return forced ?? (isDark ? 'dark' : 'light');
}
