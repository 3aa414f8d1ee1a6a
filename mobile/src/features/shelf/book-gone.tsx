import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useActiveMember } from '../../journal/members.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

/** Another phone can take a book off the shelf at any moment. */
export function BookGone(): ReactNode {
  const { name } = useActiveMember();
  const router = useRouter();

  return (
    <Screen title="" footer={<Button label="Go to the shelf" onPress={() => router.dismissTo('/shelf')} />}>
      <EmptyState
        art="shelf"
        title={`This book is not on ${name}’s shelf`}
        message="Add it again, and the check-ins that were kept come back with it."
      />
    </Screen>
  );
}
