import type { ReactNode } from 'react';
import { usePermission } from '../../ports/use-permission.ts';
import { Button } from '../button.tsx';
import { EmptyState } from '../empty-state.tsx';
import { useOpenSettings } from '../outside-links.ts';
import { Sheet } from '../sheet.tsx';
import { usePhotoLibrary } from './use-photo-library.ts';
import { Viewfinder } from './viewfinder.tsx';

type Props = {
  title: string;
  /** Names what the photo is for, where the title does not: see usePhotoLibrary. */
  purpose?: string;
  /** Gets the uri of a temporary file. The sheet then closes. */
  onPhoto: (uri: string) => void;
  onClose: () => void;
  /** Goes above the shutter. */
  children?: ReactNode;
};

/** Takes one photo without leaving a form. It is open for as long as it is mounted. */
export function CameraSheet({ title, purpose = title, onPhoto, onClose, children }: Props): ReactNode {
  const permission = usePermission('camera');
  const openSettings = useOpenSettings();

  function finish(uri: string): void {
    onPhoto(uri);
    onClose();
  }

  const openLibrary = usePhotoLibrary(purpose, finish);
  const sheet = { title, onClose, closeLabel: 'Cancel' };

  if (permission === 'denied') {
    const footer = (
      <>
        <Button label="Open Settings" onPress={openSettings} />
        <Button kind="quiet" label="Pick a photo" onPress={openLibrary} />
      </>
    );
    return (
      <Sheet {...sheet} footer={footer}>
        <EmptyState
          art="camera"
          title="The camera is switched off"
          message="Allow it in Settings, choose a photo that you already have, or go back and type."
        />
      </Sheet>
    );
  }

  return (
    <Sheet {...sheet} body="list">
      {permission === 'granted' && (
        <Viewfinder hint="Hold it flat and fill the picture" onPhoto={finish} onLibrary={openLibrary}>
          {children}
        </Viewfinder>
      )}
    </Sheet>
  );
}
