import { useRouter } from 'expo-router';
import { GearIcon } from 'phosphor-react-native/src/icons/Gear';
import type { ReactNode } from 'react';
import { IconButton } from '../../ui/button.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Text } from '../../ui/text.tsx';
import { FirstSyncProgress } from '../../ui/first-sync-progress.tsx';
import { ProfileGrid } from './profile-grid.tsx';

const TITLE = 'Who’s reading?';

/** The app's first screen while no member is active. Picking one replaces it with Home. */
export function FirstProfileScreen(): ReactNode {
  const router = useRouter();

  const top = (
    <Row>
      <Column grow>
        <Text variant="title" role="heading">
          {TITLE}
        </Text>
      </Column>
      <IconButton label="Family settings" icon={GearIcon} onPress={() => router.navigate('/settings')} />
    </Row>
  );

  return (
    <Screen top={top}>
      <FirstSyncProgress />
      <ProfileGrid />
    </Screen>
  );
}

export function SwitchProfileScreen(): ReactNode {
  const router = useRouter();

  return (
    <Screen title={TITLE}>
      <ProfileGrid onPicked={() => router.dismissTo('/')} />
    </Screen>
  );
}
