import { inviteSchema, type Invite } from '@journal/domain/api/families';
import { DeviceMobileIcon } from 'phosphor-react-native/src/icons/DeviceMobile';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { KeyIcon } from 'phosphor-react-native/src/icons/Key';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useApi, useStore } from '../../../journal/journal.ts';
import { useServices } from '../../../services.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Points } from '../../../ui/points.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/use-action.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { MeGate } from '../me-gate.tsx';
import { useMoment } from '../use-moment.ts';

const TITLE = 'Invite an adult';
const WHAT_IT_GIVES = 'A partner or a grandparent joins with a code. They can then see and change the whole journal.';
const HOW_TO_JOIN = [
  { icon: DeviceMobileIcon, title: 'They sign in', detail: 'On their own phone, with their own email.' },
  { icon: KeyIcon, title: 'They choose “Join with a code”', detail: 'The whole journal then comes to their phone.' },
];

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
          <>
            <JoinCode {...invite} />
            <Points points={HOW_TO_JOIN} />
          </>
        ) : (
          <EmptyState art="family" title="One journal, on every phone" message={WHAT_IT_GIVES} />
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
        Works once, until {moment(expiresAt)}.{'\n'}Making a new code cancels this one.
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.xl, gap: SPACE.xs },
  code: { fontSize: 38, letterSpacing: 6 },
});
