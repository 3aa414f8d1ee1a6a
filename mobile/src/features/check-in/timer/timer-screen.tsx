import { wallTimeAt } from '@journal/domain/days';
import type { Member } from '@journal/domain/documents';
import { StopIcon } from 'phosphor-react-native/src/icons/Stop';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../../services.ts';
import type { RunningTimer } from '../../../store/timer.ts';
import { SpotArt } from '../../../ui/art/spot-art.tsx';
import { Button } from '../../../ui/button.tsx';
import { Elapsed, useIsForgotten } from '../../../ui/elapsed.tsx';
import { Column, useIsLargeText } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useFormat } from '../../../ui/use-format.ts';
import { Dim } from './dim.tsx';
import { ForgottenTimer } from './forgotten-timer.tsx';
import { useTimer, useTimerActions } from './use-timer.ts';

export function TimerScreen(): ReactNode {
  const timing = useTimer();

  return <Dim>{timing ? <Timer {...timing} /> : <Screen title="Timer" />}</Dim>;
}

function Timer({ timer, reader }: { timer: RunningTimer; reader: Member }): ReactNode {
  const { clock } = useServices();
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const format = useFormat();
  const actions = useTimerActions(timer);
  const isForgotten = useIsForgotten(timer.startMs);
  if (isForgotten) return <ForgottenTimer startMs={timer.startMs} name={reader.name} {...actions} />;

  const footer = (
    <Column centered gap="md">
      <StopButton size={Math.min(168, height * 0.2)} onPress={actions.stop} />
      <Button kind="quiet" label="Discard" onPress={actions.discard} />
    </Column>
  );

  return (
    <Screen title="Timer" footer={footer}>
      <Column centered style={styles.face}>
        {!isLargeText && <SpotArt name="moon" size={Math.min(260, height * 0.28)} />}
        <Elapsed startMs={timer.startMs} variant="timer" />
        <Text variant="strong" tone="muted" centered>
          {reader.name} is reading
        </Text>
        <Text variant="caption" tone="muted" centered>
          Since {format.time(wallTimeAt(timer.startMs, clock.zone))}. You can lock the phone.
        </Text>
      </Column>
    </Screen>
  );
}

function StopButton({ size, onPress }: { size: number; onPress: () => void }): ReactNode {
  const colors = useColors();
  const look = { minWidth: size, minHeight: size, backgroundColor: colors.surface, borderColor: colors.primary };

  return (
    <Touchable label="Stop" onPress={onPress} style={[styles.stop, look]}>
      <StopIcon size={size / 4} color={colors.primary} weight="fill" />
      <Text variant="figure" tone="primary">
        Stop
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, justifyContent: 'center', gap: SPACE.xs },
  stop: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACE.lg,
    borderWidth: 2,
    borderRadius: RADIUS.pill,
  },
});
