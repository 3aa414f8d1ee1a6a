import { useRouter } from 'expo-router';
import { SignOutIcon } from 'phosphor-react-native/src/icons/SignOut';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import type { ReactNode } from 'react';
import { useAccount, useStore } from '../../../journal/journal.ts';
import { useSession } from '../../../journal/session.ts';
import { useServices } from '../../../services.ts';
import { countUnsent } from '../../../store/outbox.ts';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Section } from '../../../ui/section.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { describeUnsent } from '../unsent-words.ts';

export function AccountSection(): ReactNode {
  const { dialogs } = useServices();
  const router = useRouter();
  const session = useSession();
  const { db } = useStore();
  const { email } = useAccount();

  const signOut = useAction(async () => {
    const unsentCount = await countUnsent(db);
    const answer = await dialogs.ask({
      title: 'Sign out?',
      message:
        unsentCount > 0
          ? `${describeUnsent(unsentCount)} Your family will be without that work until you sign in again on this phone.`
          : 'The journal leaves this phone, and comes back when you sign in again.',
      choices: [{ value: 'sign-out', label: 'Sign out', destructive: unsentCount > 0 }],
    });
    if (answer) await session.signOut();
  });

  return (
    <Section title="Account">
      <ListCard>
        <ListRow icon={SignOutIcon} title="Sign out" detail={email} trailing={false} onPress={signOut.run} />
        <ListRow
          icon={TrashIcon}
          title="Delete account"
          tone="danger"
          onPress={() => router.navigate('/delete-account')}
        />
      </ListCard>
    </Section>
  );
}
