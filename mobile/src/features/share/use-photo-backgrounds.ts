import type { DocumentOf } from '@journal/domain/documents';
import { orderBy } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { useTierAllows } from '../../journal/family.ts';
import { useJournal } from '../../journal/journal.ts';
import { useConfirmDelete } from '../../journal/parent-lock.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useServices } from '../../services.ts';
import { listDocuments } from '../../store/documents.ts';
import { useAction } from '../../ui/use-action.ts';
import { FIRST_BACKDROP, type Backdrop } from './card-frame.tsx';

type PhotoBackgrounds = {
  isAllowed: boolean;
  /** The newest first. Without Premium they are kept, but not offered. */
  backgrounds: DocumentOf<'background'>[];
  add: () => void;
  isAdding: boolean;
  remove: (id: string) => void;
};

export function usePhotoBackgrounds(onChoose: (backdrop: Backdrop) => void): PhotoBackgrounds {
  const { photoPicker } = useServices();
  const { store, photos } = useJournal();
  const router = useRouter();
  const confirmDelete = useConfirmDelete();
  const isAllowed = useTierAllows('custom-backgrounds');
  const backgrounds = useJournalQuery(['backgrounds'], (db) => listDocuments(db, 'background')) ?? [];

  const add = useAction(async () => {
    if (!isAllowed) return router.navigate('/paywall');

    const uri = await photoPicker.pick();
    if (!uri) return;

    const photoKey = await photos.keep(uri, 'background');
    await store.write(({ put, newId, nowIso }) =>
      put('background', [{ id: newId(), fields: { photoKey, createdAt: nowIso } }]),
    );
    onChoose({ photoKey });
  });

  const remove = useAction(async (id: string) => {
    const answer = await confirmDelete({
      title: 'Remove this photo?',
      message: 'It will no longer be offered as a background. Your photo library keeps it.',
      choices: [{ value: 'remove', label: 'Remove', destructive: true }],
    });
    if (!answer) return;

    await store.write((writer) => writer.remove([id]));
    onChoose(FIRST_BACKDROP);
  });

  return {
    isAllowed,
    backgrounds: isAllowed ? orderBy(backgrounds, ['createdAt'], ['desc']) : [],
    add: add.run,
    isAdding: add.isRunning,
    remove: remove.run,
  };
}
