import { useCanGoBack, useRouter, type ErrorBoundaryProps } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { useServices } from '../services.ts';
import { Button } from '../ui/button.tsx';
import { EmptyState } from '../ui/empty-state.tsx';
import { Screen } from '../ui/screen.tsx';
import { HideSplash } from './hide-splash.tsx';

export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactNode {
  const { monitor } = useServices();
  const router = useRouter();
  const canGoBack = useCanGoBack();
  useEffect(() => monitor.report('screen', error), [monitor, error]);

  const footer = (
    <>
      <Button label="Try again" onPress={() => void retry()} />
      {canGoBack && <Button kind="quiet" label="Go back" onPress={() => router.back()} />}
    </>
  );

  return (
    <Screen footer={footer}>
      <HideSplash />
      <EmptyState
        art="mishap"
        title="We lost our place"
        message="This screen ran into a problem. All that you saved is safe."
      />
    </Screen>
  );
}
