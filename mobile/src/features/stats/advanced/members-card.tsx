import type { Period } from '@journal/domain/stats/periods';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournalQuery } from '../../../journal/queries.ts';
import { Avatar } from '../../../ui/art/avatar.tsx';
import { formatMinutes } from '../../../ui/format.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Spread } from '../../../ui/spread.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { CardNote, ChartCard } from '../chart-card.tsx';
import { compareMembers } from './queries.ts';

/** In the family's own order and never ranked, so that no child comes last. */
export function MembersCard({ period }: { period: Period }): ReactNode {
  const comparison = useJournalQuery(['members-compared', period], (db) => compareMembers(db, period));
  if (!comparison) return null;

  const { members, familyMin } = comparison;
  const mostMin = Math.max(1, ...members.map(({ minutes }) => minutes));
  const sentence = members.map(({ member, minutes }) => `${member.name} ${formatMinutes(minutes)}`).join(', ');

  return (
    <ChartCard title="Members compared">
      <CardNote>{`${formatMinutes(familyMin)} in all. Time together counts once.`}</CardNote>
      <Column accessible role="img" aria-label={`Minutes by member: ${sentence}`} style={styles.rows}>
        {members.map(({ member, minutes }) => (
          <Row key={member.id} gap="md" aria-hidden>
            <Avatar avatarKey={member.avatarKey} size={40} />
            <Column grow gap="xs">
              <Spread>
                <Text variant="label">{member.name}</Text>
                <Text variant="caption">{formatMinutes(minutes)}</Text>
              </Spread>
              <ProgressBar label={member.name} progress={minutes / mostMin} />
            </Column>
          </Row>
        ))}
      </Column>
    </ChartCard>
  );
}

const styles = StyleSheet.create({
  rows: { gap: SPACE.md, paddingTop: SPACE.sm },
});
