import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { RunningTimer } from '../../store/timer.ts';
import { Elapsed, useIsForgotten } from '../../ui/elapsed.tsx';
import { useIsLargeText } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

type Props = { timer: RunningTimer; name: string; onPress: () => void };

/** With large text, only one word fits beside the ticking time. */
export function TimerBar({ timer, name, onPress }: Props): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const isForgotten = useIsForgotten(timer.startMs);
  const isStopped = timer.stoppedMs !== undefined;
  const isTicking = !isStopped && !isForgotten;

  let sentence = `${name} is reading`;
  if (isStopped) sentence = `${name}’s reading is waiting to be saved`;
  else if (isForgotten) sentence = `When did ${name}’s reading end?`;

  return (
    <Touchable label={`Timer, ${sentence}`} onPress={onPress} style={[styles.bar, { backgroundColor: colors.sunken }]}>
      <TimerIcon size={24} color={colors.primary} weight="fill" />
      <Text variant="label" numberOfLines={2} style={styles.sentence}>
        {isTicking && isLargeText ? 'Timer' : sentence}
      </Text>
      {isTicking && <Elapsed startMs={timer.startMs} variant="strong" tone="primary" />}
      <CaretRightIcon size={16} color={colors.outline} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.card,
  },
  sentence: { flex: 1 },
});
