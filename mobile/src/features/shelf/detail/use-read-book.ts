import type { CheckInValues } from '@journal/domain/check-in/values';
import { useRouter } from 'expo-router';
import { useStore } from '../../../journal/journal.ts';
import { useActiveMember } from '../../../journal/members.ts';
import { useServices } from '../../../services.ts';
import { checkInDraftKey, draftSetting, forgetDraft } from '../../../store/drafts.ts';
import { readSetting } from '../../../store/settings.ts';
import { useAction } from '../../../ui/use-action.ts';

/** Opens a check-in of this book. The editor would restore a draft in its place, so one of another book is settled first. */
export function useReadBook(bookId: string): () => void {
  const { dialogs } = useServices();
  const router = useRouter();
  const store = useStore();
  const member = useActiveMember();
  const draftKey = checkInDraftKey(member.id);

  const read = useAction(async () => {
    const draft = await readSetting(store.db, draftSetting<CheckInValues>(draftKey));

    if (draft?.values.books.every(({ id }) => id !== bookId)) {
      const answer = await dialogs.ask({
        title: `${member.name} has an unsaved check-in`,
        message: 'It is not for this book. Discard it to start this one.',
        choices: [
          { value: 'discard', label: 'Discard it', destructive: true },
          { value: 'finish', label: 'Finish it first' },
        ],
      });
      if (!answer) return;
      if (answer === 'discard') await store.write((writer) => forgetDraft(writer, draftKey));
    }

    router.navigate({ pathname: '/check-in', params: { bookId } });
  });

  return read.run;
}
