import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../journal/session.ts';
import { ToastProvider } from '../ui/toast/toasts.tsx';
import { HideSplash } from './hide-splash.tsx';
import { useNavigationTheme } from './navigation-look.tsx';
import { TodayProvider } from './today-provider.tsx';
import { useAppFonts } from './use-app-fonts.ts';
import { useOpenSession } from './use-open-session.ts';

export function RootLayout(): ReactNode {
  const session = useOpenSession();
  const { stage } = useStore(session.state);
  const theme = useNavigationTheme();
  const hasFonts = useAppFonts();
  if (!hasFonts || stage === 'closed') return null;

  // Only one stage's routes exist at a time, so Back never returns to sign-in.
  return (
    <SessionContext value={session}>
      <ThemeProvider value={theme}>
        <TodayProvider>
          <ToastProvider>
            <StatusBar style="auto" />
            {stage !== 'in-family' && <HideSplash />}
            <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
              <Stack.Protected guard={stage === 'in-family'}>
                <Stack.Screen name="(family)" />
              </Stack.Protected>
              <Stack.Protected guard={stage === 'no-family'}>
                <Stack.Screen name="welcome" />
              </Stack.Protected>
              <Stack.Protected guard={stage === 'signed-out'}>
                <Stack.Screen name="sign-in" />
              </Stack.Protected>
            </Stack>
          </ToastProvider>
        </TodayProvider>
      </ThemeProvider>
    </SessionContext>
  );
}
