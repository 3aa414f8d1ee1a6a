import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';
import { ActiveMemberContext } from '../journal/members.ts';
import { useSessionState } from '../journal/session.ts';
import { HideSplash } from './hide-splash.tsx';
import { JournalProvider } from './journal-provider.tsx';
import { useStackOptions } from './navigation-look.tsx';

export function FamilyLayout(): ReactNode {
  const state = useSessionState();
  if (state.stage !== 'in-family') return null;

  return (
    <JournalProvider key={state.family.id} inFamily={state}>
      <HideSplash />
      <FamilyStack />
    </JournalProvider>
  );
}

function FamilyStack(): ReactNode {
  const hasActiveMember = use(ActiveMemberContext) !== undefined;

  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Protected guard={hasActiveMember} redirectTo="first-profile">
        <Stack.Screen name="(member)" options={{ headerShown: false }} />
      </Stack.Protected>
      <Stack.Protected guard={!hasActiveMember} redirectTo="(member)">
        <Stack.Screen name="first-profile" options={{ headerShown: false }} />
      </Stack.Protected>
    </Stack>
  );
}
