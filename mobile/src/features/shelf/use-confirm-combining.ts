import { useConfirmDelete } from '../../journal/parent-lock.ts';
import type { BookSummary } from '../../store/shelf.ts';

/** Combining deletes one of the two copies, so it asks as a delete does. */
export function useConfirmCombining(): (twin: BookSummary) => Promise<boolean> {
  const confirmDelete = useConfirmDelete();

  return async (twin) => {
    const answer = await confirmDelete({
      title: `Combine with “${twin.title}”?`,
      message: 'Your family added the same book before. The two become one, with every check-in and excerpt of both.',
      choices: [{ value: 'combine', label: 'Combine' }],
    });
    return answer === 'combine';
  };
}
