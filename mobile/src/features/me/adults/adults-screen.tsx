import type { Adult } from '@journal/domain/api/families';
import { dayAt } from '@journal/domain/days';
import { compact } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { UserMinusIcon } from 'phosphor-react-native/src/icons/UserMinus';
import type { ReactNode } from 'react';
import { useFamily } from '../../../journal/family.ts';
import { useAccount } from '../../../journal/journal.ts';
import { useMembers } from '../../../journal/members.ts';
import { useServices } from '../../../services.ts';
import { AwaitingServer } from '../../../ui/awaiting-server.tsx';
import { Button, IconButton } from '../../../ui/button.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormat } from '../../../ui/use-format.ts';
import { MeGate } from '../me-gate.tsx';
import { useIsOwner } from '../use-is-owner.ts';
import { useAdults } from './use-adults.ts';

const TITLE = 'Adults';

export function AdultsScreen(): ReactNode {
  const router = useRouter();
  const isOwner = useIsOwner();
  const members = useMembers();
  const { query, remove, leave } = useAdults();
  const adults = query.reply?.adults;
  // The last adult can leave only an empty family.
  const canLeave = adults !== undefined && (adults.length > 1 || members.length === 0);

  const footer = (
    <>
      {isOwner && <Button label="Invite an adult" onPress={() => router.navigate('/invite')} />}
      {canLeave && <Button kind="danger" label="Leave this family" onPress={leave.run} busy={leave.isRunning} />}
    </>
  );

  return (
    <MeGate title={TITLE}>
      <Screen title={TITLE} footer={footer}>
        <Text tone="muted">
          Each adult signs in on their own phone, and can see and change the whole journal. The owner invites and
          removes them.
        </Text>
        {adults ? (
          <ListCard>
            {adults.map((adult) => (
              <AdultRow key={adult.id} adult={adult} onRemove={() => remove.run(adult)} />
            ))}
          </ListCard>
        ) : (
          <AwaitingServer query={query} />
        )}
      </Screen>
    </MeGate>
  );
}

function AdultRow({ adult, onRemove }: { adult: Adult; onRemove: () => void }): ReactNode {
  const { clock } = useServices();
  const format = useFormat();
  const { ownerUserId } = useFamily();
  const isYou = useAccount().id === adult.id;
  const canRemove = useIsOwner() && !isYou;
  const since = `Since ${format.shortDate(dayAt(Date.parse(adult.joinedAt), clock.zone))}`;

  return (
    <ListRow
      title={adult.email}
      detail={compact([isYou && 'You', adult.id === ownerUserId && 'Owner', since]).join(' · ')}
      trailing={
        canRemove && (
          <IconButton label={`Remove ${adult.email}`} icon={UserMinusIcon} tone="danger" onPress={onRemove} />
        )
      }
    />
  );
}
