import type { ReactNode } from 'react';
import { useStore } from '../../journal/journal.ts';
import { CHOSEN_SCRIPT, useScript } from '../../journal/recognition.ts';
import type { Script } from '../../ports/camera.ts';
import { ChipLine } from '../chip-track.tsx';
import { useAction } from '../use-action.ts';

const SCRIPTS: { value: Script; label: string; spokenLabel: string }[] = [
  { value: 'Latin', label: 'ABC', spokenLabel: 'Read ABC letters' },
  { value: 'Chinese', label: 'Chinese', spokenLabel: 'Read Chinese' },
  { value: 'Japanese', label: 'Japanese', spokenLabel: 'Read Japanese' },
  { value: 'Korean', label: 'Korean', spokenLabel: 'Read Korean' },
  { value: 'Devanagari', label: 'Hindi', spokenLabel: 'Read Hindi, Marathi or Nepali' },
];

/** Chooses the script that photos are read in, from now on. `onSwitched` is called once the choice is saved. */
export function ScriptSwitch({ onSwitched }: { onSwitched?: () => void }): ReactNode {
  const store = useStore();

  const choose = useAction(async (script: Script) => {
    await store.write(({ saveSetting }) => saveSetting(CHOSEN_SCRIPT, script));
    onSwitched?.();
  });

  return <ChipLine leastWidth={320} choices={SCRIPTS} chosen={useScript()} onChoose={choose.run} />;
}
