import type { ReactNode } from 'react';
import { useMembers } from '../../journal/members.ts';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';

type Props = { params: { memberId?: string } | undefined; children: ReactNode };

/** Another phone can delete the member that a screen is about. The screen must not carry on as someone else's. */
export function RouteMemberGate({ params, children }: Props): ReactNode {
  const members = useMembers();
  if (!params?.memberId || members.some(({ id }) => id === params.memberId)) return children;

  return (
    <Screen title="">
      <EmptyState art="search" title="This member is gone" message="They were deleted on another phone." />
    </Screen>
  );
}
