import type { Member } from '@journal/domain/documents';
import { levelAt } from '@journal/domain/levels';
import { useRouter } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Avatar } from '../../ui/art/avatar.tsx';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { TouchableCard } from '../../ui/card.tsx';
import { formatMinutes } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { describeWayToNextLevel } from '../../ui/level-words.ts';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { GoalRing } from './goal-ring.tsx';
import type { Standing } from './standing.ts';
import { Streak } from './streak.tsx';
import { describePlanToday, describeStreak } from './words.ts';

/** One child at a glance, on a parent's Home. It opens that child's progress. */
export function ChildCard({ child, standing }: { child: Member; standing: Standing }): ReactNode {
  const { totalMin, todayMin, streakDays, plan } = standing;
  const router = useRouter();
  const colors = useColors();
  const windowWidth = useWindowDimensions().width;

  const level = levelAt(totalMin).name;
  const wayToNext = describeWayToNextLevel(totalMin);
  const today = `${formatMinutes(todayMin)} today`;
  const spoken = [`${child.name}’s progress`, level, wayToNext, today, describeStreak(streakDays)];
  if (plan) spoken.push(describePlanToday(plan));

  return (
    <TouchableCard
      label={spoken.join(', ')}
      onPress={() => router.navigate({ pathname: '/progress', params: { memberId: child.id } })}
      style={styles.card}
    >
      <Row stacks gap="md">
        <View style={styles.picture}>
          <LevelArt level={level} size={Math.min(88, windowWidth / 4.5)} />
          <View style={[styles.face, { borderColor: colors.surface }]}>
            <Avatar avatarKey={child.avatarKey} size={34} />
          </View>
        </View>
        <Column grow style={styles.words}>
          <Row gap="xs">
            <Column grow>
              <Spread>
                <Text variant="subheading">{child.name}</Text>
                <Text variant="label" tone={todayMin > 0 ? 'text' : 'muted'}>
                  {today}
                </Text>
              </Spread>
            </Column>
            <CaretRightIcon size={16} color={colors.outline} weight="bold" />
          </Row>
          <Text variant="caption" tone="muted">
            {level} · {wayToNext}
          </Text>
          <Streak days={streakDays} />
          {plan && (
            <Row gap="xs">
              <GoalRing standing={plan} size={18} />
              <Column grow>
                <Text variant="label">{describePlanToday(plan)}</Text>
              </Column>
            </Row>
          )}
        </Column>
      </Row>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md },
  picture: { alignSelf: 'flex-start' },
  face: { position: 'absolute', right: -4, bottom: -4, borderWidth: 2, borderRadius: RADIUS.pill },
  words: { gap: 2 },
});
