import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { useOutboxQuery } from '../../../journal/queries.ts';
import { Notice } from '../../../ui/notice.tsx';
import { listRefusedChanges } from './refused-changes.ts';

export function RefusalsNotice(): ReactNode {
  const router = useRouter();
  const changes = useOutboxQuery(['refused'], listRefusedChanges);
  if (!changes?.length) return null;

  return (
    <Notice tone="warning" action={{ label: 'Fix or discard', onPress: () => router.navigate('/refused') }}>
      {`The server refused ${plural(changes.length, 'change')}. The rest syncs as usual.`}
    </Notice>
  );
}
