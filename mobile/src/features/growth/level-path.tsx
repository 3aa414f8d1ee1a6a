import { levelAfter, progressToNextLevel } from '@journal/domain/levels';
import { plural } from '@journal/domain/text';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Journey, JourneyStep } from '../../store/journey.ts';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { Card } from '../../ui/card.tsx';
import type { Format } from '../../ui/format.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { describeWayToNextLevel } from '../../ui/level-words.ts';
import { ProgressBar } from '../../ui/progress-bar.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';

const ART_SIZE = 72;
const STEM_WIDTH = 4;

/** The five levels on one stem, which is green as far as the reader has come. */
export function LevelPath({ journey }: { journey: Journey }): ReactNode {
  const colors = useColors();

  return (
    <Card style={styles.card}>
      {journey.steps.map((step, index) => (
        <Fragment key={step.level.name}>
          {index > 0 && (
            <View style={[styles.stem, { backgroundColor: step.reachedOn ? colors.growth : colors.sunken }]} />
          )}
          <Step step={step} totalMin={journey.totalMin} />
        </Fragment>
      ))}
    </Card>
  );
}

function Step({ step, totalMin }: { step: JourneyStep; totalMin: number }): ReactNode {
  const { level } = step;
  const format = useFormat();
  const isReached = totalMin >= level.fromMin;
  const isNext = level.name === levelAfter(totalMin)?.name;

  return (
    <Row accessible gap="lg">
      <View style={!isReached && styles.ahead}>
        <LevelArt level={level.name} size={ART_SIZE} />
      </View>
      <Column grow gap="xs">
        <Column>
          <Spread>
            <Text variant="subheading" tone={isReached ? 'text' : 'muted'}>
              {level.name}
            </Text>
            {level.fromMin > 0 && (
              <Text variant="label" tone="muted">
                {plural(level.fromMin / 60, 'hour')}
              </Text>
            )}
          </Spread>
          <Text variant="caption" tone="muted">
            {isNext ? describeWayToNextLevel(totalMin) : describeDay(step, format)}
          </Text>
        </Column>
        {isNext && (
          <Column aria-hidden>
            <ProgressBar label={`Progress to ${level.name}`} progress={progressToNextLevel(totalMin)} />
          </Column>
        )}
      </Column>
    </Row>
  );
}

function describeDay({ level, reachedOn }: JourneyStep, format: Format): string {
  if (level.name === 'Seed') return reachedOn ? `Planted ${format.longDate(reachedOn)}` : 'Waiting for the first story';
  return reachedOn ? `Reached ${format.longDate(reachedOn)}` : 'Still to come';
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.md },
  stem: { width: STEM_WIDTH, height: SPACE.md, marginStart: (ART_SIZE - STEM_WIDTH) / 2, borderRadius: RADIUS.pill },
  ahead: { opacity: 0.45 },
});
