import { useCallback, useEffect, useSyncExternalStore } from 'react';
import { useJournal } from './journal.ts';

/** Undefined until the photo is on this phone. One that is missing is fetched ahead of those that nobody is viewing. */
export function usePhotoUri(key: string | null | undefined): string | undefined {
  const { photos } = useJournal();

  const subscribe = useCallback(
    (onArrival: () => void) =>
      photos.subscribe((arrivedKey) => {
        if (arrivedKey === key) onArrival();
      }),
    [photos, key],
  );
  const uri = useSyncExternalStore(subscribe, () => (key ? photos.localUri(key) : undefined));

  useEffect(() => {
    if (key && !uri) void photos.fetch(key);
  }, [photos, key, uri]);

  return uri;
}
