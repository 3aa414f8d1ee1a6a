import { useEffect, useEffectEvent } from 'react';
import { z } from 'zod';
import { useStore } from '../../journal/journal.ts';
import { useServices } from '../../services.ts';
import { defineSetting, readSetting } from '../../store/settings.ts';
import { useAction } from '../use-action.ts';

const LAST_PICKED_FOR = defineSetting('lastPickedFor', z.string().nullable(), null);

/**
 * Returns the way to open the system's photo picker. Android may end the app while that is open. The photo then
 * arrives the next time that a component with the same `purpose` appears.
 */
export function usePhotoLibrary(purpose: string, onPhoto: (uri: string) => void): () => void {
  const { photoPicker } = useServices();
  const store = useStore();

  const pick = useAction(async () => {
    await store.write(({ saveSetting }) => saveSetting(LAST_PICKED_FOR, purpose));
    const uri = await photoPicker.pick();
    if (uri) onPhoto(uri);
  });

  const recover = useAction(async () => {
    if ((await readSetting(store.db, LAST_PICKED_FOR)) !== purpose) return;

    const uri = await photoPicker.takePending();
    if (uri) onPhoto(uri);
  });
  const onAppear = useEffectEvent(recover.run);
  useEffect(() => onAppear(), []);

  return pick.run;
}
