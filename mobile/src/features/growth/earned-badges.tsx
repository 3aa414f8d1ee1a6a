import { dayAt } from '@journal/domain/days';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../services.ts';
import type { EarnedBadge } from '../../store/badges.ts';
import { BadgeArt } from '../../ui/art/badge-art.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { Card } from '../../ui/card.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { useFormat } from '../../ui/use-format.ts';

/** Of the window's width, at the usual text size. */
const LEAST_COLUMN_WIDTH = 120;

export function EarnedBadges({ memberId, badges }: { memberId: string; badges: EarnedBadge[] }): ReactNode {
  const router = useRouter();
  const format = useFormat();
  const { clock } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (LEAST_COLUMN_WIDTH * fontScale)));

  return (
    <Card style={styles.grid}>
      {badges.map(({ code, earnedAt }) => {
        const { name, short, sentence, kind, rank } = BADGE_WORDS[code];
        const day = dayAt(Date.parse(earnedAt), clock.zone);

        return (
          <Touchable
            key={code}
            label={`${name}, ${sentence}, earned ${format.longDate(day)}`}
            accessibilityHint="Shares this badge"
            onPress={() => router.navigate({ pathname: '/share', params: { source: 'badge', memberId, code } })}
            style={[styles.tile, { width: `${Math.floor(100 / columnCount)}%` }]}
          >
            <BadgeArt kind={kind} rank={rank} earned size={88} />
            <Text variant="label" centered>
              {name}
            </Text>
            <Text variant="caption" centered>
              {short}
            </Text>
            <Text variant="caption" tone="muted" centered>
              {format.shortDate(day)}
            </Text>
          </Touchable>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: SPACE.sm },
  tile: { alignItems: 'center', paddingVertical: SPACE.sm, borderRadius: RADIUS.field },
});
