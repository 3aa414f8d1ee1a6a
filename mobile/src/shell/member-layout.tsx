import { Stack } from 'expo-router';
import { use, type ReactNode } from 'react';
import { FirstProfileScreen } from '../features/profiles/profile-picker-screen.tsx';
import { RouteMemberGate } from '../features/profiles/route-member-gate.tsx';
import { ActiveMemberContext } from '../journal/members.ts';
import { useStackOptions } from './navigation-look.tsx';

/** The screens that need an active member. Until there is one, the Profile Picker stands in their place. */
export function MemberLayout(): ReactNode {
  return use(ActiveMemberContext) ? <MemberStack /> : <FirstProfileScreen />;
}

function MemberStack(): ReactNode {
  return (
    <Stack
      screenOptions={useStackOptions()}
      screenLayout={({ route, children }) => <RouteMemberGate params={route.params}>{children}</RouteMemberGate>}
    >
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
