import { ExpoRoot, type RequireContext } from 'expo-router';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { ServicesContext, type Services } from '../services.ts';

export function App({ services, routes }: { services: Services; routes: RequireContext }): ReactNode {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ExpoRoot context={routes} />
        </KeyboardProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}
