import { useRouter } from 'expo-router';
import { useFormikContext } from 'formik';
import type { ReactNode } from 'react';
import { useStore } from '../../journal/journal.ts';
import { useConfirmDelete } from '../../journal/parent-lock.ts';
import { Button } from '../button.tsx';
import { useAction } from '../use-action.ts';

type Props = { id: string; label: string; /** The question that it asks first. */ title: string; message: string };

/** Deletes the document that a form edits, and closes the form. */
export function DeleteButton({ id, label, title, message }: Props): ReactNode {
  const { resetForm } = useFormikContext();
  const router = useRouter();
  const store = useStore();
  const confirmDelete = useConfirmDelete();

  const remove = useAction(async () => {
    const answer = await confirmDelete({
      title,
      message,
      choices: [{ value: 'delete', label: 'Delete', destructive: true }],
    });
    if (!answer) return;

    resetForm();
    await store.write((writer) => writer.remove([id]));
    router.back();
  });

  return <Button kind="danger" label={label} onPress={remove.run} />;
}
