import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { usePhotoUri } from '../../journal/photos.ts';

/** Cropped to fill its box, which stays empty until the photo is on this phone. */
export function BackdropPhoto({
  photoKey,
  size,
}: {
  photoKey: string;
  size: { width: number; height: number };
}): ReactNode {
  return <Image source={usePhotoUri(photoKey)} cachePolicy="memory" contentFit="cover" style={size} />;
}
