import type { Day } from '@journal/domain/days';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { usePremiumStatus } from '../../journal/premium-status.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { useManageSubscription } from '../../ui/outside-links.ts';
import { ParentGate } from '../../ui/parent-gate.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { useFormat } from '../../ui/use-format.ts';
import { Benefits } from './benefits.tsx';
import { Offer } from './offer.tsx';

const SUBSCRIBED = 'Your family has Premium';

export function PaywallScreen(): ReactNode {
  const { isActive, lastDay, awaits } = usePremiumStatus();

  return (
    <ParentGate title="" reason="Unlock to see Premium">
      {isActive && lastDay ? <Subscribed lastDay={lastDay} /> : <Offer awaits={awaits} />}
    </ParentGate>
  );
}

function Subscribed({ lastDay }: { lastDay: Day }): ReactNode {
  const router = useRouter();
  const format = useFormat();
  const manageSubscription = useManageSubscription();
  useAnnouncement(SUBSCRIBED);

  return (
    <Screen title="" footer={<Button label="Done" onPress={() => router.back()} />}>
      <EmptyState
        art="premium"
        title={SUBSCRIBED}
        message={`Thank you. It is paid until ${format.longDate(lastDay)}.`}
      />
      <Card>
        <Benefits />
      </Card>
      <Button kind="quiet" label="Manage subscription" onPress={manageSubscription} />
    </Screen>
  );
}
