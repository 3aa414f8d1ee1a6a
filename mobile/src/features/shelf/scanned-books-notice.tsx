import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { BarcodeIcon } from 'phosphor-react-native/src/icons/Barcode';
import type { ReactNode } from 'react';
import { useSetting } from '../../journal/queries.ts';
import { SCANNED_BOOKS } from '../../store/scanned-books.ts';
import { ListCard, ListRow } from '../../ui/list-row.tsx';

/** The way back to books that were scanned and never added. */
export function ScannedBooksNotice(): ReactNode {
  const router = useRouter();
  const count = useSetting(SCANNED_BOOKS)?.length;
  if (!count) return null;

  return (
    <ListCard>
      <ListRow
        icon={BarcodeIcon}
        title={`${plural(count, 'scanned book')} to add`}
        onPress={() => router.navigate('/scanned')}
      />
    </ListCard>
  );
}
