import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useOutboxQuery } from '../../../journal/queries.ts';
import { Notice } from '../../../ui/notice.tsx';
import { countRefusedChanges } from './refused-changes.ts';

export function RefusalsNotice(): ReactNode {
  const router = useRouter();
  const count = useOutboxQuery(['refused-count'], countRefusedChanges);
  if (!count) return null;

  return (
    <Notice tone="warning" action={{ label: 'Fix or discard', onPress: () => router.navigate('/refused') }}>
      {`The server refused ${plural(count, 'change')}. The rest syncs as usual.`}
    </Notice>
  );
}
