import { useRouter } from 'expo-router';
import { UserPlusIcon } from 'phosphor-react-native/src/icons/UserPlus';
import { UsersThreeIcon } from 'phosphor-react-native/src/icons/UsersThree';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Section } from '../../../ui/section.tsx';
import { useIsOwner } from '../use-is-owner.ts';

export function SharingSection(): ReactNode {
  const router = useRouter();
  const isOwner = useIsOwner();

  return (
    <Section title="Other phones">
      <ListCard>
        {isOwner && (
          <ListRow
            icon={UserPlusIcon}
            title="Invite an adult"
            detail="Keep the journal together"
            onPress={() => router.navigate('/invite')}
          />
        )}
        <ListRow
          icon={UsersThreeIcon}
          title="Adults"
          detail="Who can sign in to this family"
          onPress={() => router.navigate('/adults')}
        />
      </ListCard>
    </Section>
  );
}
