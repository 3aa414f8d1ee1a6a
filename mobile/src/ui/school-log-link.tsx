import { useRouter } from 'expo-router';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactNode } from 'react';
import { ListCard, ListRow } from './list-row.tsx';

export function SchoolLogLink({ memberId }: { memberId: string }): ReactNode {
  const router = useRouter();

  return (
    <ListCard>
      <ListRow
        icon={PrinterIcon}
        title="School log"
        detail="A week’s reading, to print and sign"
        onPress={() => router.navigate({ pathname: '/school-log', params: { memberId } })}
      />
    </ListCard>
  );
}
