import { useIsFocused } from 'expo-router';
import { lazy, Suspense, type ReactElement } from 'react';
import { View } from 'react-native';
import type { CameraProps } from '../../ports/camera.ts';

const LiveCamera = lazy(async () => ({ default: (await import('./live-camera.tsx')).LiveCamera }));

/** A screen stays mounted under the next one, and only one camera can run, so it runs only on the focused screen. */
export function DeviceCamera(props: CameraProps): ReactElement {
  const isFocused = useIsFocused();
  const blank = <View style={props.style} />;

  return <Suspense fallback={blank}>{isFocused ? <LiveCamera {...props} /> : blank}</Suspense>;
}
