import { UserError } from '../../journal/failure.ts';
import { useStore } from '../../journal/journal.ts';
import { useServices } from '../../services.ts';
import { listIsbn, MOST_SCANNED_BOOKS } from './data/scanned-list.ts';

/** Puts an ISBN on the scanned list, with a haptic that says "next book". Resolves to whether it was there already. */
export function useListIsbn(): (isbn: string) => Promise<{ isRepeat: boolean }> {
  const { haptics } = useServices();
  const store = useStore();

  return async (isbn) => {
    const outcome = await store.write((writer) => listIsbn(writer, isbn));
    if (outcome === 'full')
      throw new UserError(`The list holds up to ${MOST_SCANNED_BOOKS} books. Add these, then scan more.`);

    if (outcome === 'listed') haptics.saved();
    return { isRepeat: outcome === 'repeat' };
  };
}
