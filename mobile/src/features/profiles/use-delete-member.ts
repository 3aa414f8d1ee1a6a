import type { Member } from '@journal/domain/documents';
import { useRouter } from 'expo-router';
import { useStore } from '../../journal/journal.ts';
import { useConfirmDelete } from '../../journal/parent-lock.ts';
import { useAction, type Action } from '../../ui/use-action.ts';

export function useDeleteMember(member: Member, onConfirmed: () => void): Action {
  const store = useStore();
  const router = useRouter();
  const confirmDelete = useConfirmDelete();

  return useAction(async () => {
    const answer = await confirmDelete({
      title: `Delete ${member.name}?`,
      message: 'Their shelf, excerpts and badges go from every phone. Those who read with them keep their own minutes.',
      choices: [{ value: 'delete', label: 'Delete', destructive: true }],
    });
    if (!answer) return;

    onConfirmed();
    await store.write((writer) => writer.remove([member.id]));
    router.back();
  });
}
