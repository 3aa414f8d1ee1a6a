import { useRouter } from 'expo-router';
import { ChatCircleIcon } from 'phosphor-react-native/src/icons/ChatCircle';
import type { ReactNode } from 'react';
import { useServices } from '../../../services.ts';
import { Button } from '../../../ui/button.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { useOpenPage } from '../../../ui/outside-links.ts';
import { Section } from '../../../ui/section.tsx';
import { Text } from '../../../ui/text.tsx';

export function AboutSection(): ReactNode {
  const { appVersion } = useServices();
  const router = useRouter();
  const openPage = useOpenPage();

  return (
    <Section title="About">
      <ListCard>
        <ListRow
          icon={ChatCircleIcon}
          title="Feedback"
          detail="Tell us what to make better"
          onPress={() => router.navigate('/feedback')}
        />
      </ListCard>
      <Column>
        <Row wrap centered>
          <Button kind="quiet" label="Terms" onPress={() => openPage('terms')} />
          <Button kind="quiet" label="Privacy" onPress={() => openPage('privacy')} />
          <Button kind="quiet" label="Credits" onPress={() => router.navigate('/credits')} />
        </Row>
        <Text variant="caption" tone="muted" centered selectable>
          Version {appVersion}
        </Text>
      </Column>
    </Section>
  );
}
