import { storesReplySchema } from '@journal/domain/api/purchases';
import { useQuery } from '@tanstack/react-query';
import { useServerQuery, type ServerQuery } from '../../journal/server-query.ts';
import type { Product } from '../../ports/purchases.ts';
import { useServices } from '../../services.ts';

/** What is for sale. Nothing is, unless our server can verify this store's purchases. */
export function useProducts(): ServerQuery<Product[]> {
  const { purchases } = useServices();
  const verifiable = useServerQuery({ path: '/purchases/stores', reply: storesReplySchema });
  const products = useQuery({ queryKey: ['products'], queryFn: () => purchases.getProducts(), gcTime: 0 });
  const askAgain = (): Promise<unknown> => Promise.all([verifiable.askAgain(), products.refetch()]);

  if (!verifiable.reply) return { failure: verifiable.failure, askAgain };
  if (!verifiable.reply.stores.includes(purchases.store)) {
    return { failure: 'Purchases are unavailable at the moment.', askAgain };
  }
  if (products.data?.length === 0) {
    return { failure: 'The store did not give its prices. Check that this phone is signed in to it.', askAgain };
  }
  return { reply: products.data, askAgain };
}
