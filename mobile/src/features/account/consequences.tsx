import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import type { ReactNode } from 'react';
import { useServices } from '../../services.ts';
import { Notice } from '../../ui/notice.tsx';
import { STORE_NAMES, useManageSubscription } from '../../ui/outside-links.ts';
import { Points } from '../../ui/points.tsx';
import { Text } from '../../ui/text.tsx';

const FOR_THE_FAMILY = [
  {
    icon: BooksIcon,
    title: 'The journal, if you are its only adult',
    detail:
      'Every member, book, check-in, photo and backup: export them first to keep a copy. If there are other adults, the journal stays with them.',
  },
  {
    icon: DeviceMobileIcon,
    title: 'This phone’s copy, in any case',
    detail: 'With whatever it has not synced.',
  },
];

export function Consequences({ email, hasFamily }: { email: string; hasFamily: boolean }): ReactNode {
  const { purchases } = useServices();
  const manageSubscription = useManageSubscription();
  const account = { icon: TrashIcon, title: 'Your account', detail: `${email} is signed out on every phone.` };

  return (
    <>
      <Text variant="heading" role="heading">
        What will be erased
      </Text>
      <Points points={hasFamily ? [account, ...FOR_THE_FAMILY] : [account]} />
      <Notice tone="warning" action={{ label: 'Manage subscription', onPress: manageSubscription }}>
        {`If you pay for Premium, ${STORE_NAMES[purchases.store]} keeps billing you until you cancel it there.`}
      </Notice>
    </>
  );
}
