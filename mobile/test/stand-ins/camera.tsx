import { act, waitFor } from '@testing-library/react-native';
import { useEffect, useImperativeHandle, type ComponentType } from 'react';
import { View } from 'react-native';
import type { CameraProps } from '../../src/ports/camera.ts';

export type TestCamera = {
  View: ComponentType<CameraProps>;
  isOpen: () => boolean;
  isTorchOn: () => boolean;
  /** The uris of the photos that were taken. */
  photos: string[];
  /** Waits for the camera to open, and holds a barcode in front of it. */
  showBarcode: (digits: string) => Promise<void>;
  /** Waits for the camera to open, and has it fail to start. */
  failToStart: () => Promise<void>;
};

export function testCamera(): TestCamera {
  const photos: string[] = [];
  const mounted = new Set<CameraProps>();

  async function takePhoto() {
    photos.push(`file:///camera/photo-${photos.length + 1}.jpg`);
    return photos.at(-1);
  }

  function CameraView({ ref, ...props }: CameraProps) {
    useImperativeHandle(ref, () => ({ takePhoto }));
    useEffect(() => {
      mounted.add(props);
      return () => void mounted.delete(props);
    });

    return <View style={props.style} />;
  }

  async function whenOpen(action: (props: CameraProps) => void) {
    await waitFor(() => {
      if (mounted.size === 0) throw new Error('The camera is not open.');
    });
    await act(() => [...mounted].slice(-1).forEach(action));
  }

  return {
    View: CameraView,
    isOpen: () => mounted.size > 0,
    isTorchOn: () => [...mounted].some((props) => props.isTorchOn),
    photos,
    showBarcode: (digits) => whenOpen((props) => props.onBarcode?.(digits)),
    failToStart: () => whenOpen((props) => props.onUnavailable()),
  };
}
