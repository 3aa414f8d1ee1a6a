import type { Member } from '@journal/domain/documents';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useAddMember } from '../../../journal/family.ts';
import { useMembers } from '../../../journal/members.ts';
import { Avatar } from '../../../ui/art/avatar.tsx';
import { ROLE_LABELS } from '../../../ui/labels.ts';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Section } from '../../../ui/section.tsx';

export function MembersSection(): ReactNode {
  const router = useRouter();
  const members = useMembers();
  const addMember = useAddMember();

  return (
    <Section title="Members" action={{ label: 'Add member', onPress: addMember }}>
      <ListCard>
        {members.length === 0 && <ListRow title="No one yet" detail="Add each person who reads or is read to." />}
        {members.map((member) => (
          <ListRow
            key={member.id}
            leading={<Avatar avatarKey={member.avatarKey} size={44} />}
            title={member.name}
            detail={describe(member)}
            onPress={() => router.navigate({ pathname: '/member', params: { id: member.id } })}
          />
        ))}
      </ListCard>
    </Section>
  );
}

function describe({ role, birthYear }: Member): string {
  return birthYear ? `${ROLE_LABELS[role]} · born ${birthYear}` : ROLE_LABELS[role];
}
