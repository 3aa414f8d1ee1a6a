import { useEffect, useRef } from 'react';
import { useApi, useJournal } from '../../journal/journal.ts';
import { useForeground } from '../../journal/use-foreground.ts';
import { useServices } from '../../services.ts';
import { isApiError, isEverydayFailure } from '../../sync/http.ts';
import { serverCatalogue } from './data/catalogue.ts';
import { startLookUps, type LookUps } from './data/look-ups.ts';

/** Looks scanned books up whichever screen is open, so that a cover can still arrive after its book was shelved. */
export function BookLookUps(): null {
  const { files, monitor } = useServices();
  const { store, photos, sync } = useJournal();
  const api = useApi();
  const running = useRef<LookUps>(null);

  useEffect(() => {
    const lookUps = startLookUps(store, serverCatalogue(api, files, photos), (error) => {
      if (!isEverydayFailure(error) && !isApiError(error, 'rate-limited')) monitor.report('sync', error);
    });
    const unsubscribe = sync.status.subscribe((now, before) => {
      if (now.connection === 'online' && before.connection !== 'online') lookUps.retryFailed();
    });

    running.current = lookUps;
    return () => {
      unsubscribe();
      lookUps.stop();
    };
  }, [api, files, monitor, photos, store, sync]);

  useForeground(() => running.current?.retryFailed());
  return null;
}
