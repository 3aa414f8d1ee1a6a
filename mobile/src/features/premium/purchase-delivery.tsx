import { useEffect, useRef } from 'react';
import { useApi, useJournal } from '../../journal/journal.ts';
import { useForeground } from '../../journal/use-foreground.ts';
import { useServices } from '../../services.ts';
import { startDeliveryLoop, type DeliveryLoop } from './delivery-loop.ts';

/** Whoever paid gets Premium, even if the app was killed or our server was down when the store answered. */
export function PurchaseDelivery(): null {
  const { purchases, monitor } = useServices();
  const { store, sync } = useJournal();
  const api = useApi();
  const loop = useRef<DeliveryLoop>(undefined);

  useEffect(() => {
    loop.current = startDeliveryLoop({ api, store, purchases }, sync, monitor);
    return loop.current.stop;
  }, [api, monitor, purchases, store, sync]);
  useForeground(() => loop.current?.wake());

  return null;
}
