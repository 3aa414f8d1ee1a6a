import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactNode } from 'react';
import { IS_PARENT_LOCK_ON } from '../../journal/parent-lock.ts';
import { useSetting } from '../../journal/queries.ts';
import { Column } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { TabScreen } from '../../ui/tab-screen.tsx';
import { MeGate } from './me-gate.tsx';
import { RefusalsNotice } from './refusals/refusals-notice.tsx';
import { AboutSection } from './sections/about-section.tsx';
import { AccountSection } from './sections/account-section.tsx';
import { JournalSection } from './sections/journal-section.tsx';
import { MembersSection } from './sections/members-section.tsx';
import { PhoneSection } from './sections/phone-section.tsx';
import { PremiumCard } from './sections/premium-card.tsx';
import { SharingSection } from './sections/sharing-section.tsx';

const SETTINGS_TITLE = 'Family settings';

export function MeScreen(): ReactNode {
  const { key } = useRoute();
  const isLockOn = useSetting(IS_PARENT_LOCK_ON);
  // Unlike focus, this holds while one of Me's own screens lies on top.
  const isChosenTab = useNavigationState((tabs) => tabs.routes[tabs.index]?.key === key);

  // Tabs stay mounted, so the gate is taken away to shut it.
  if (isLockOn && !isChosenTab) return null;
  return (
    <MeGate inTabs>
      <TabScreen title="Me">
        <Sections />
      </TabScreen>
    </MeGate>
  );
}

/** Me, for a family with no active member. */
export function SettingsScreen(): ReactNode {
  return (
    <MeGate title={SETTINGS_TITLE}>
      <Screen title={SETTINGS_TITLE}>
        <Sections />
      </Screen>
    </MeGate>
  );
}

function Sections(): ReactNode {
  return (
    <Column gap="xl">
      <RefusalsNotice />
      <MembersSection />
      <PremiumCard />
      <JournalSection />
      <SharingSection />
      <PhoneSection />
      <AccountSection />
      <AboutSection />
    </Column>
  );
}
