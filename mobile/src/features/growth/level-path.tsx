import { levelAfter, progressToNextLevel } from '@journal/domain/levels';
import { plural } from '@journal/domain/text';
import type { ReactNode } from 'react';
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
import { SPACE, useColors } from '../../ui/theme.ts';
import { useFormat } from '../../ui/use-format.ts';

const ART_SIZE = 72;

/** The five levels on one stem, which is green as far as the reader has come. */
export function LevelPath({ journey }: { journey: Journey }): ReactNode {
  const { steps, totalMin } = journey;

  return (
    <Card style={styles.card}>
      {steps.map((step, index) => (
        <Row key={step.level.name} accessible gap="lg">
          <Column centered style={styles.plant}>
            <Stem leadsTo={index > 0 ? step : undefined} />
            <View style={totalMin < step.level.fromMin && styles.ahead}>
              <LevelArt level={step.level.name} size={ART_SIZE} />
            </View>
            <Stem leadsTo={steps[index + 1]} />
          </Column>
          <StepWords step={step} totalMin={totalMin} />
        </Row>
      ))}
    </Card>
  );
}

/** It stretches with the words beside it. Where it leads to no step, it only holds its place. */
function Stem({ leadsTo }: { leadsTo: JourneyStep | undefined }): ReactNode {
  const { growth, sunken } = useColors();

  return <View style={[styles.stem, leadsTo && { backgroundColor: leadsTo.reachedOn ? growth : sunken }]} />;
}

function StepWords({ step, totalMin }: { step: JourneyStep; totalMin: number }): ReactNode {
  const { level } = step;
  const format = useFormat();
  const isReached = totalMin >= level.fromMin;
  const isNext = level.name === levelAfter(totalMin)?.name;

  return (
    <Column grow gap="xs" style={styles.words}>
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
  );
}

function describeDay({ level, reachedOn }: JourneyStep, format: Format): string {
  if (level.name === 'Seed') return reachedOn ? `Planted ${format.longDate(reachedOn)}` : 'Waiting for the first story';
  return reachedOn ? `Reached ${format.longDate(reachedOn)}` : 'Still to come';
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingVertical: SPACE.sm },
  plant: { alignSelf: 'stretch' },
  stem: { flexGrow: 1, width: 4, height: 6 },
  words: { paddingVertical: SPACE.sm },
  ahead: { opacity: 0.45 },
});
