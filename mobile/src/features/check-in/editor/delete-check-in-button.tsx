import type { Member } from '@journal/domain/documents';
import { readerIdsOf } from '@journal/domain/readers';
import { joinWithAnd } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useMembers } from '../../../journal/members.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import type { Question } from '../../../ports/controls.ts';
import { findDocument } from '../../../store/documents.ts';
import { Button } from '../../../ui/button.tsx';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { deleteCheckIn, undoDeletion, type Deletion } from '../data/delete.ts';

export function DeleteCheckInButton({ member, id }: { member: Member; id: string }): ReactNode {
  const { resetForm } = useFormikContext();
  const router = useRouter();
  const store = useStore();
  const members = useMembers();
  const showToast = useToast();
  const confirmDelete = useConfirmDelete();

  const undo = useAction((deletion: Deletion) => store.write((writer) => undoDeletion(writer, deletion)));

  const remove = useAction(async () => {
    // Read afresh: another phone may have added a reader since the editor opened.
    const readerIds = readerIdsOf((await findDocument(store.db, 'checkin', id)) ?? {});
    const coReaders = members.filter((other) => other.id !== member.id && readerIds.includes(other.id));
    const scope = await confirmDelete(questionFor(member, coReaders));
    if (!scope) return;

    resetForm();
    const deletion = await store.write((writer) => deleteCheckIn(writer, { id, memberId: member.id, scope }));
    router.back();
    if (deletion)
      showToast({ title: 'Check-in deleted', action: { label: 'Undo', onPress: () => undo.run(deletion) } });
  });

  return <Button kind="danger" label="Delete check-in" onPress={remove.run} />;
}

function questionFor(member: Member, coReaders: Member[]): Question<Deletion['scope']> {
  const title = 'Delete this check-in?';
  if (coReaders.length === 0) return { title, choices: [{ value: 'everyone', label: 'Delete', destructive: true }] };

  return {
    title,
    message: `It also counts for ${joinWithAnd(coReaders.map(({ name }) => name))}.`,
    choices: [
      { value: 'member', label: `Only for ${member.name}`, destructive: true },
      { value: 'everyone', label: 'For everyone', destructive: true },
    ],
  };
}
