import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Reading } from '../../store/readings.ts';
import { SpotArt } from '../../ui/art/spot-art.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ReadingRow } from '../../ui/reading-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';

export function RecentCheckIns({ memberId, readings }: { memberId: string; readings: Reading[] }): ReactNode {
  const router = useRouter();
  if (readings.length === 0) return <FirstStory />;

  const openHistory = (): void => router.navigate({ pathname: '/history', params: { memberId } });
  return (
    <Section title="Latest check-ins" action={{ label: 'History', onPress: openHistory }}>
      {readings.map((reading) => (
        <ReadingRow key={reading.checkIn.id} reading={reading} memberId={memberId} />
      ))}
    </Section>
  );
}

function FirstStory(): ReactNode {
  return (
    <Row accessible stacks gap="md" style={styles.firstStory}>
      <SpotArt name="welcome" size={112} />
      <Column grow>
        <Text variant="subheading">Wake the seed</Text>
        <Text variant="caption" tone="muted">
          Read a story, then check in. Every minute helps it grow.
        </Text>
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  firstStory: { paddingVertical: SPACE.lg },
});
