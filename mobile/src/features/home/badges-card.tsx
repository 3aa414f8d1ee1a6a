import { BADGES } from '@journal/domain/badges';
import { orderBy, uniq } from 'es-toolkit/array';
import { useRouter } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { EarnedBadge } from '../../store/badges.ts';
import { BadgeArt } from '../../ui/art/badge-art.tsx';
import { BADGE_WORDS } from '../../ui/badge-words.ts';
import { TouchableCard } from '../../ui/card.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE, useColors } from '../../ui/theme.ts';

/** The easiest to earn. They hold the places that earned badges do not fill yet. */
const FIRST_BADGES = ['STREAK_3', 'EXCERPT_1', 'CHECKIN_10'] as const;

/** The newest badges. It opens them all. */
export function BadgesCard({ memberId, badges }: { memberId: string; badges: EarnedBadge[] }): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const badgeSize = Math.min(56, useWindowDimensions().width / 7.5);
  const count = `${badges.length} of ${BADGES.length} earned`;
  const earnedCodes = orderBy(badges, ['earnedAt'], ['desc']).map(({ code }) => code);
  const shownCodes = uniq([...earnedCodes, ...FIRST_BADGES]).slice(0, FIRST_BADGES.length);

  return (
    <TouchableCard
      label={`Badges, ${count}`}
      onPress={() => router.navigate({ pathname: '/badges', params: { memberId } })}
      style={styles.card}
    >
      <Spread>
        <Column>
          <Text variant="subheading">Badges</Text>
          <Text variant="caption" tone="muted">
            {count}
          </Text>
        </Column>
        <Row>
          {shownCodes.map((code) => {
            const { kind, rank } = BADGE_WORDS[code];
            return <BadgeArt key={code} kind={kind} rank={rank} earned={earnedCodes.includes(code)} size={badgeSize} />;
          })}
          <CaretRightIcon size={16} color={colors.outline} weight="bold" />
        </Row>
      </Spread>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACE.md },
});
