import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { InFamilyContext } from '../journal/journal.ts';
import { ActiveMemberContext, MembersContext } from '../journal/members.ts';
import { createQueryClient, refreshAfter, useJournalQuery, useSetting } from '../journal/queries.ts';
import { useForeground } from '../journal/use-foreground.ts';
import { ACTIVE_MEMBER_ID, listMembers } from '../store/members.ts';
import { FAMILY } from '../store/replica-state.ts';
import type { InFamily } from '../sync/session.ts';

export function JournalProvider({ inFamily, children }: { inFamily: InFamily; children: ReactNode }): ReactNode {
  const { store, sync } = inFamily.journal;
  const [client] = useState(createQueryClient);

  useEffect(() => store.subscribe((change) => void refreshAfter(client, change)), [client, store]);
  // Later, so that the screens have let go of their queries first.
  useEffect(() => () => queueMicrotask(() => client.clear()), [client]);
  useForeground(sync.syncNow);

  return (
    <InFamilyContext value={inFamily}>
      <QueryClientProvider client={client}>
        <MembersProvider>{children}</MembersProvider>
      </QueryClientProvider>
    </InFamilyContext>
  );
}

/** Waits for the little that every screen needs, the tier included, so that none of them flickers. */
function MembersProvider({ children }: { children: ReactNode }): ReactNode {
  const members = useJournalQuery(['members'], listMembers);
  const activeMemberId = useSetting(ACTIVE_MEMBER_ID);
  const family = useSetting(FAMILY);
  if (members === undefined || activeMemberId === undefined || family === undefined) return null;

  return (
    <MembersContext value={members}>
      <ActiveMemberContext value={members.find(({ id }) => id === activeMemberId)}>{children}</ActiveMemberContext>
    </MembersContext>
  );
}
