import { useState } from 'react';
import { useStore } from '../../journal/journal.ts';
import { useActiveMember } from '../../journal/members.ts';
import { useServices } from '../../services.ts';
import { useAction, type Action } from '../../ui/use-action.ts';
import { previewImport, type ImportPreview } from './import-books.ts';
import { readPickedFile } from './read-picked-file.ts';

type Step =
  | { name: 'choose'; problem?: string }
  | { name: 'preview'; preview: ImportPreview }
  | { name: 'done'; addedCount: number };

export function useImport(): {
  step: Step;
  chooseFile: Action;
  startOver: () => void;
  finish: (addedCount: number) => void;
} {
  const { files, haptics, newId } = useServices();
  const { db } = useStore();
  const memberId = useActiveMember().id;
  const [step, setStep] = useState<Step>({ name: 'choose' });

  const chooseFile = useAction(async () => {
    const file = await files.pick();
    if (!file) return;

    const list = await readPickedFile(file);
    if ('problem' in list) setStep({ name: 'choose', problem: list.problem });
    else setStep({ name: 'preview', preview: await previewImport({ db, newId }, memberId, list) });
  });

  function finish(addedCount: number): void {
    haptics.saved();
    setStep({ name: 'done', addedCount });
  }

  return { step, chooseFile, finish, startOver: () => setStep({ name: 'choose' }) };
}
