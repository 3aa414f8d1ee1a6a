import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';
import { Celebrations } from '../features/growth/celebrations.tsx';
import { PlanReminders } from '../features/plans/plan-reminders.tsx';
import { PurchaseDelivery } from '../features/premium/purchase-delivery.tsx';
import { BookLookUps } from '../features/scan/book-look-ups.tsx';
import { ActiveMemberContext } from '../journal/members.ts';
import { useSessionState } from '../journal/session.ts';
import { ParentGatesProvider } from '../ui/parent-gate.tsx';
import { HideSplash } from './hide-splash.tsx';
import { JournalProvider } from './journal-provider.tsx';
import { useStackOptions } from './navigation-look.tsx';

export function FamilyLayout(): ReactNode {
  const state = useSessionState();
  if (state.stage !== 'in-family') return null;

  return (
    <JournalProvider key={state.family.id} inFamily={state}>
      <HideSplash />
      <ParentGatesProvider>
        <FamilyStack />
      </ParentGatesProvider>
      <Celebrations />
      <PlanReminders />
      <PurchaseDelivery />
      <BookLookUps />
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
