import { lengthMinOf, spanFrom, spanProblem, USUAL_LENGTH_MIN } from '@journal/domain/check-in/span';
import { timedSpan } from '@journal/domain/check-in/timer';
import { instantOf, MINUTE_MS, wallTimeAt } from '@journal/domain/days';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../../services.ts';
import { SpotArt } from '../../../ui/art/spot-art.tsx';
import { Button } from '../../../ui/button.tsx';
import { DateTimeButton } from '../../../ui/date-time-button.tsx';
import { FieldError } from '../../../ui/form/field.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { useFormat } from '../../../ui/use-format.ts';
import { Duration } from '../duration.tsx';
import { LengthChips } from '../length-chips.tsx';
import type { TimerActions } from './use-timer.ts';

type Props = Pick<TimerActions, 'stopAt' | 'discard'> & { startMs: number; name: string };

/** Takes the place of Stop, so that a night's sleep is never logged as reading. */
export function ForgottenTimer({ startMs, name, stopAt, discard }: Props): ReactNode {
  const { zone, nowMs } = useServices().clock;
  const hasRoomForArt = useWindowDimensions().height > 720;
  const format = useFormat();
  const [span, setSpan] = useState(spanFrom(startMs, USUAL_LENGTH_MIN));

  const start = format.time(wallTimeAt(startMs, zone));
  const problem = spanProblem(span, nowMs());
  const canEndNow = spanProblem(timedSpan(startMs, nowMs()), nowMs()) === undefined;

  const footer = (
    <>
      <Button
        label="Continue"
        disabled={problem !== undefined}
        onPress={() => stopAt(startMs + lengthMinOf(span) * MINUTE_MS)}
      />
      <Button kind="quiet" label="Discard" onPress={discard} />
    </>
  );

  return (
    <Screen title="Timer" footer={footer}>
      <Column centered gap="sm" style={styles.question}>
        {hasRoomForArt && <SpotArt name="moon" size={180} />}
        <Text variant="heading" role="heading" centered>
          When did the reading end?
        </Text>
        <Text tone="muted" centered>
          {name}’s timer started at {start} and was left running.
        </Text>
        <Duration minutes={lengthMinOf(span)} />
      </Column>
      <Column gap="sm">
        <LengthChips lengthMin={lengthMinOf(span)} onChoose={(lengthMin) => setSpan(spanFrom(startMs, lengthMin))} />
        <Row stacks gap="sm">
          <DateTimeButton
            title="Finished"
            mode="datetime"
            value={wallTimeAt(span.endMs, zone)}
            invalid={problem !== undefined}
            onPick={(end) => setSpan({ ...span, endMs: instantOf(end, zone, startMs) })}
          />
          {canEndNow && <Button kind="quiet" label="Just now" onPress={() => setSpan(timedSpan(startMs, nowMs()))} />}
        </Row>
        <FieldError error={problem} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  question: { flexGrow: 1, justifyContent: 'center' },
});
