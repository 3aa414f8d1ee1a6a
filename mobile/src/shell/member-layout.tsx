import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { RouteMemberGate } from '../features/profiles/route-member-gate.tsx';
import { useStackOptions } from './navigation-look.tsx';

/** The screens that need an active member. */
export function MemberLayout(): ReactNode {
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ route, children }) => <RouteMemberGate params={route.params}>{children}</RouteMemberGate>}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
