import { useRouter } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { useServices } from '../../../services.ts';
import { Notice } from '../../../ui/notice.tsx';
import { useOpenSettings } from '../../../ui/outside-links.ts';

export function CameraDeniedNotice(): ReactNode {
  const { permissions } = useServices();
  const router = useRouter();
  const openSettings = useOpenSettings();
  const [isGranted, setIsGranted] = useState(false);

  // It only watches: the user has just said no, and Android would prompt them a second time.
  useEffect(() => permissions.watch('camera', setIsGranted), [permissions]);

  if (isGranted) {
    return (
      <Notice action={{ label: 'Scan a book', onPress: () => router.replace('/scan') }}>
        The camera is ready now.
      </Notice>
    );
  }
  return (
    <Notice tone="warning" action={{ label: 'Open Settings', onPress: openSettings }}>
      Scanning needs the camera, which is switched off for this app. Allow it in Settings, or type the book in below.
    </Notice>
  );
}
