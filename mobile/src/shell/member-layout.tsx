import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useStackOptions } from './navigation-look.tsx';

/** The screens that need an active member. */
export function MemberLayout(): ReactNode {
  return (
    <Stack screenOptions={useStackOptions()}>
      <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
    </Stack>
  );
}
