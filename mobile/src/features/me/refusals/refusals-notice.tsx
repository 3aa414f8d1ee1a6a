import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { use, type ReactNode } from 'react';
import { ActiveMemberContext } from '../../../journal/members.ts';
import { useOutboxQuery } from '../../../journal/queries.ts';
import { Notice } from '../../../ui/notice.tsx';
import { countRefusedChanges } from './refused-changes.ts';

export function RefusalsNotice(): ReactNode {
  const router = useRouter();
  const count = useOutboxQuery(['refused-count'], countRefusedChanges);
  // The forms that fix a change are modals of the member's stack, so the list opens in that stack if there is one.
  const list = use(ActiveMemberContext) ? '/refused' : '/settings-refused';
  if (!count) return null;

  return (
    <Notice tone="warning" action={{ label: 'Fix or discard', onPress: () => router.navigate(list) }}>
      {`The server refused ${plural(count, 'change')}. The rest syncs as usual.`}
    </Notice>
  );
}
