import { levelAt, LEVELS, progressToNextLevel } from '@journal/domain/levels';
import { useRouter } from 'expo-router';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { PAINTS } from '../../ui/art/art-colors.ts';
import { MEADOW_HEIGHT, meadowDrawing } from '../../ui/art/drawings/meadow.ts';
import { Picture } from '../../ui/art/picture.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { describeWayToNextLevel } from '../../ui/level-words.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors, useIsDark } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const MOST_PLANT_SIZE = 220;
/** What the words need beside the plant, at the usual text size. With less room they go above it. */
const LEAST_WORDS_WIDTH = 130;

/** The member's plant in its meadow, with the words in the sky and the bar in the soil. It opens the Journey. */
export function LevelCard({ memberId, totalMin }: { memberId: string; totalMin: number }): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const sky = useIsDark() ? PAINTS.sky.dark : PAINTS.sky.light;
  const { width: windowWidth, fontScale } = useWindowDimensions();

  const level = levelAt(totalMin);
  const place = `Level ${LEVELS.indexOf(level) + 1} of ${LEVELS.length}`;
  const wayToNext = describeWayToNextLevel(totalMin);

  const width = windowWidth - 2 * SPACE.gutter;
  const plantSize = Math.min(width / 2, MOST_PLANT_SIZE);
  const fitsBeside = width - plantSize >= LEAST_WORDS_WIDTH * fontScale;
  const meadow = useMemo(
    () => meadowDrawing(level.name, (MEADOW_HEIGHT * width) / plantSize),
    [level.name, width, plantSize],
  );

  return (
    <Touchable
      label={`Journey, ${level.name}, ${place}, ${wayToNext}`}
      onPress={() => router.navigate({ pathname: '/journey', params: { memberId } })}
      style={[styles.card, { minHeight: plantSize + SPACE.md, backgroundColor: sky }]}
    >
      <View style={styles.meadow}>
        <Picture drawing={meadow} width={width} />
      </View>
      <Column style={[styles.words, fitsBeside ? { paddingRight: plantSize } : { paddingBottom: plantSize }]}>
        <Row gap="xs">
          <Text variant="label" tone="muted">
            {place}
          </Text>
          <CaretRightIcon size={12} color={colors.muted} weight="bold" />
        </Row>
        <Text variant="title">{level.name}</Text>
        <Text variant="caption">{wayToNext}</Text>
      </Column>
      <View style={[styles.bar, { right: plantSize, height: plantSize / 5 }]}>
        <View style={[styles.rim, { backgroundColor: colors.sunken }]}>
          <ProgressBar label="Progress to the next level" progress={progressToNextLevel(totalMin)} />
        </View>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card },
  meadow: { position: 'absolute', left: 0, bottom: 0 },
  words: { padding: SPACE.gutter, paddingBottom: 56 },
  bar: { position: 'absolute', left: SPACE.gutter, bottom: 0, justifyContent: 'center' },
  // Green alone would be lost against the soil.
  rim: { padding: 2, borderRadius: RADIUS.pill },
});
