import { Stack, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { SessionContext } from '../journal/session.ts';
import { ToastProvider } from '../ui/toast/toasts.tsx';
import { HideSplash } from './hide-splash.tsx';
import { useNavigationTheme, useStackOptions } from './navigation-look.tsx';
import { TodayProvider } from './today-provider.tsx';
import { useAppFonts } from './use-app-fonts.ts';
import { useOpenSession } from './use-open-session.ts';

export function RootLayout(): ReactNode {
  const session = useOpenSession();
  const { stage } = useStore(session.state);
  const theme = useNavigationTheme();
  const hasFonts = useAppFonts();
  if (!hasFonts || stage === 'closed') return null;

  return (
    <SessionContext value={session}>
      <ThemeProvider value={theme}>
        <TodayProvider>
          <ToastProvider>
            <StatusBar style="auto" />
            {stage !== 'in-family' && <HideSplash />}
            <RootStack stage={stage} />
          </ToastProvider>
        </TodayProvider>
      </ThemeProvider>
    </SessionContext>
  );
}

const FIRST_ROUTES = { 'in-family': '(family)', 'no-family': 'welcome', 'signed-out': 'sign-in' };

/** Only one stage's routes exist at a time, so Back never returns to sign-in. */
function RootStack({ stage }: { stage: keyof typeof FIRST_ROUTES }): ReactNode {
  const current = FIRST_ROUTES[stage];

  return (
    <Stack screenOptions={useStackOptions()}>
      {Object.values(FIRST_ROUTES).map((name) => (
        <Stack.Protected key={name} guard={name === current} redirectTo={current}>
          <Stack.Screen name={name} options={{ headerShown: false, animation: 'fade' }} />
        </Stack.Protected>
      ))}
      <Stack.Protected guard={stage !== 'signed-out'} redirectTo={current}>
        <Stack.Screen name="(modal)/delete-account" />
      </Stack.Protected>
    </Stack>
  );
}
