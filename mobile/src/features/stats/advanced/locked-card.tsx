import { joinWithAnd } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';

export function LockedCard({ offersShift }: { offersShift: boolean }): ReactNode {
  const router = useRouter();
  const offers = ['time of day', 'streak history', 'members compared'];
  if (offersShift) offers.push('the way from listening to reading');

  return (
    <ListCard>
      <ListRow
        icon={LockIcon}
        title="Advanced stats"
        detail={`Premium adds ${joinWithAnd(offers)}.`}
        onPress={() => router.navigate('/paywall')}
      />
    </ListCard>
  );
}
