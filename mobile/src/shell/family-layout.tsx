import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Celebrations } from '../features/growth/celebrations.tsx';
import { PlanReminders } from '../features/plans/plan-reminders.tsx';
import { PurchaseDelivery } from '../features/premium/purchase-delivery.tsx';
import { BookLookUps } from '../features/scan/book-look-ups.tsx';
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
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(member)" options={{ headerShown: false }} />
    </Stack>
  );
}
