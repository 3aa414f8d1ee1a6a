import { inviteSchema, type Invite } from '@journal/domain/api/families';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApi, useStore } from '../../../journal/journal.ts';
import { useServices } from '../../../services.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/use-action.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { MeGate } from '../me-gate.tsx';
import { useMoment } from '../use-moment.ts';

const TITLE = 'Invite an adult';

export function InviteScreen(): ReactNode {
  const { sharing } = useServices();
  const api = useApi();
  const path = `/families/${useStore().familyId}/invites`;
  const [invite, setInvite] = useState<Invite>();

  // Only on a tap, since a new code cancels one that may already have been sent to someone.
  const make = useAction(async () => setInvite(await api.call({ method: 'POST', path, reply: inviteSchema })));
  const share = useAction((code: string) =>
    sharing.shareText(`Join our family in Reading Journal. Sign in, choose “Join with a code” and enter ${code}`),
  );

  const footer = invite ? (
    <>
      <Button label="Share the code" icon={ExportIcon} onPress={() => share.run(invite.code)} />
      <Button kind="quiet" label="Make a new code" onPress={make.run} busy={make.isRunning} />
    </>
  ) : (
    <Button label="Make a code" onPress={make.run} busy={make.isRunning} />
  );

  return (
    <MeGate title={TITLE}>
      <Screen title={TITLE} footer={footer}>
        {invite ? (
          <JoinCode {...invite} />
        ) : (
          <EmptyState
            art="family"
            title="One journal, on every phone"
            message="A partner or a grandparent joins with a code. They can then see and change all that your family has logged."
          />
        )}
      </Screen>
    </MeGate>
  );
}

function JoinCode({ code, expiresAt }: Invite): ReactNode {
  const moment = useMoment();
  const spelledOut = `Join code: ${[...code].join(', ')}`;
  useAnnouncement(spelledOut);

  return (
    <Column gap="lg" style={styles.middle}>
      <Card style={styles.card}>
        <Text
          aria-label={spelledOut}
          variant="timer"
          centered
          selectable
          adjustsFontSizeToFit
          numberOfLines={1}
          style={styles.code}
        >
          {code}
        </Text>
        <Text variant="caption" tone="muted" centered>
          Works once, until {moment(expiresAt)}.{'\n'}A new code takes its place.
        </Text>
      </Card>
      <Text centered>On their phone, they sign in with their own email and choose “Join with a code”.</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center' },
  card: { paddingVertical: SPACE.xl, gap: SPACE.xs },
  code: { fontSize: 38, letterSpacing: 6 },
});
