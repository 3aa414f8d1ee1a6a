import { CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef, useState, type ReactElement } from 'react';
import type { CameraProps } from '../../ports/camera.ts';
import { trackSightings } from './barcode-sightings.ts';

const BOOK_BARCODES: BarcodeSettings = { barcodeTypes: ['ean13'] };

export function LiveCamera({ ref, style, isTorchOn, onBarcode, onUnavailable }: CameraProps): ReactElement {
  const camera = useRef<CameraView>(null);
  const isReady = useRef(false);
  const [isNewSighting] = useState(trackSightings);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      if (!isReady.current) return undefined;

      isReady.current = false;
      try {
        const photo = await camera.current?.takePictureAsync({ quality: 0.9, shutterSound: false });
        return photo?.uri;
      } finally {
        isReady.current = true;
      }
    },
  }));

  function reportBarcode({ data }: BarcodeScanningResult): void {
    if (isNewSighting(data, performance.now())) onBarcode?.(data);
  }

  return (
    <CameraView
      ref={camera}
      style={style}
      enableTorch={isTorchOn}
      barcodeScannerSettings={BOOK_BARCODES}
      onBarcodeScanned={onBarcode && reportBarcode}
      onCameraReady={() => (isReady.current = true)}
      onMountError={() => onUnavailable()}
    />
  );
}
