import { useRef, useState, type Ref } from 'react';
import type { HostInstance } from 'react-native';
import { useServices } from '../../services.ts';
import { useToast } from '../../ui/toast/toasts.tsx';
import { useAction, type Action } from '../../ui/use-action.ts';
import { CARD_WIDTH_PX } from './card-frame.tsx';

type CardExport = { cardRef: Ref<HostInstance>; share: Action; save: Action; isPhotosDenied: boolean };

export function useCardExport(): CardExport {
  const { sharing, haptics } = useServices();
  const showToast = useToast();
  const cardRef = useRef<HostInstance>(null);
  const [isPhotosDenied, setIsPhotosDenied] = useState(false);

  function capture(): Promise<string> {
    if (!cardRef.current) throw new Error('The card is not on screen.');
    // The receiver sees the file's name, so it names no one.
    return sharing.captureView(cardRef.current, CARD_WIDTH_PX, 'reading-journal.png');
  }

  const share = useAction(async () => sharing.shareFile(await capture()));

  const save = useAction(async () => {
    const outcome = await sharing.saveToPhotos(await capture());
    setIsPhotosDenied(outcome === 'denied');
    if (outcome === 'denied') return;

    haptics.saved();
    showToast({ title: 'Saved to Photos' });
  });

  return { cardRef, share, save, isPhotosDenied };
}
