import type { Member } from '@journal/domain/documents';
import { useLocalSearchParams } from 'expo-router';
import { createContext, use } from 'react';

export const MembersContext = createContext<readonly Member[]>([]);
export const ActiveMemberContext = createContext<Member | undefined>(undefined);

/** The family's members, without the deleted ones, in the order they were added. */
export function useMembers(): readonly Member[] {
  return use(MembersContext);
}

export function useActiveMember(): Member {
  const member = use(ActiveMemberContext);
  if (!member) throw new Error('This screen is outside the member layout.');
  return member;
}

/** The member that the route's `memberId` names, or else the active one. */
export function useRouteMember(): Member {
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const active = useActiveMember();
  return useMembers().find(({ id }) => id === memberId) ?? active;
}
