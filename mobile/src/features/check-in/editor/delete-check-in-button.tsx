import type { CheckIn, Member } from '@journal/domain/documents';
import { readerIdsOf } from '@journal/domain/readers';
import { joinWithAnd } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useMembers } from '../../../journal/members.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import type { Question } from '../../../ports/controls.ts';
import { findDocuments } from '../../../store/documents.ts';
import { Button } from '../../../ui/button.tsx';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { deleteCheckIns, undoDeletions, type Deletion } from '../data/delete.ts';

/** Deletes one check-in, or all of a sitting. */
export function DeleteCheckInButton({ member, checkIns }: { member: Member; checkIns: CheckIn[] }): ReactNode {
  const { resetForm } = useFormikContext();
  const router = useRouter();
  const store = useStore();
  const members = useMembers();
  const showToast = useToast();
  const confirmDelete = useConfirmDelete();
  const ids = checkIns.map(({ id }) => id);
  const words = wordsFor(ids.length);

  const undo = useAction((deletions: Deletion[]) => store.write((writer) => undoDeletions(writer, deletions)));

  const remove = useAction(async () => {
    // Read afresh: another phone may have added a reader since the editor opened.
    const readerIds = (await findDocuments(store.db, 'checkin', ids)).flatMap(readerIdsOf);
    const coReaders = members.filter((other) => other.id !== member.id && readerIds.includes(other.id));
    const scope = await confirmDelete(questionFor(words.question, member, coReaders));
    if (!scope) return;

    resetForm();
    const deletions = await store.write((writer) => deleteCheckIns(writer, ids, { memberId: member.id, scope }));
    router.back();
    if (deletions.length > 0) {
      showToast({ title: words.done, action: { label: 'Undo', onPress: () => undo.run(deletions) } });
    }
  });

  return <Button kind="danger" label={words.button} onPress={remove.run} />;
}

type Words = { button: string; question: string; done: string };

function wordsFor(count: number): Words {
  if (count === 1) return { button: 'Delete check-in', question: 'Delete this check-in?', done: 'Check-in deleted' };

  const button = `Delete all ${count} check-ins`;
  return { button, question: `${button}?`, done: `${count} check-ins deleted` };
}

function questionFor(title: string, member: Member, coReaders: Member[]): Question<Deletion['scope']> {
  if (coReaders.length === 0) return { title, choices: [{ value: 'everyone', label: 'Delete', destructive: true }] };

  return {
    title,
    message: `This reading also counts for ${joinWithAnd(coReaders.map(({ name }) => name))}.`,
    choices: [
      { value: 'member', label: `Only for ${member.name}`, destructive: true },
      { value: 'everyone', label: 'For everyone', destructive: true },
    ],
  };
}
