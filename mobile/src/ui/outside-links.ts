import { aboutSchema } from '@journal/domain/api/about';
import { UserError } from '../journal/failure.ts';
import { useServices } from '../services.ts';
import { send } from '../sync/http.ts';
import { useAction } from './use-action.ts';

export const STORE_NAMES = { apple: 'the App Store', google: 'Google Play' } as const;

/** Opens one of the operator's pages, whose addresses are the server's settings. */
export function useOpenPage(): (page: 'terms' | 'privacy') => void {
  const services = useServices();

  return useAction(async (page: 'terms' | 'privacy') => {
    const { links } = await send(services, { method: 'GET', path: '/about', reply: aboutSchema });
    const isOpened = await services.sharing.openLink(links[page]);
    if (!isOpened) throw new UserError(`This phone would not open ${links[page]}`);
  }).run;
}

export function useManageSubscription(): () => void {
  const { purchases } = useServices();

  return useAction(async () => {
    const isOpened = await purchases.openManagement();
    if (!isOpened) throw new UserError(`Open ${STORE_NAMES[purchases.store]}, and look under Subscriptions.`);
  }).run;
}

/** Opens this app's page in the phone's Settings. */
export function useOpenSettings(): () => void {
  return useAction(useServices().permissions.openSettings).run;
}
