import { endingAt } from '@journal/domain/check-in/span';
import { timedSpan } from '@journal/domain/check-in/timer';
import { wallTimeAt } from '@journal/domain/days';
import { useRouter } from 'expo-router';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useMembers } from '../../../journal/members.ts';
import { useSetting } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { RUNNING_TIMER } from '../../../store/timer.ts';
import { IconButton } from '../../../ui/button.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { RADIUS, useColors } from '../../../ui/theme.ts';
import { useFormat } from '../../../ui/use-format.ts';
import { useEditor } from './use-editor.ts';

/** Opens the timer over the editor, which keeps what has been chosen so far. */
export function TimerButton({ memberId }: { memberId: string }): ReactNode {
  const { values, update } = useEditor();
  const router = useRouter();
  const colors = useColors();
  const timer = useSetting(RUNNING_TIMER);
  const isAnothersTimer = useMembers().some(({ id }) => id === timer?.memberId && id !== memberId);
  if (values.timer === 'stopped' || isAnothersTimer) return null;

  function openTimer(): void {
    // This makes a draft even of an untouched form, so that its book outlives a kill during the reading.
    update((current) => ({ ...current, timer: 'started' }));
    router.navigate({ pathname: '/timer', params: { memberId } });
  }

  return (
    <View style={[styles.disc, { backgroundColor: colors.sunken }]}>
      <IconButton label="Use the timer" icon={TimerIcon} onPress={openTimer} />
    </View>
  );
}

/** Says that the member's timer runs, and fills in its times once it has stopped. */
export function TimerNotice({ memberId }: { memberId: string }): ReactNode {
  const { values, update } = useEditor();
  const { clock } = useServices();
  const format = useFormat();
  const anyTimer = useSetting(RUNNING_TIMER);
  const timer = anyTimer?.memberId === memberId ? anyTimer : undefined;

  const onStopped = useEffectEvent((startMs: number, stoppedMs: number) => {
    // A restored draft has the times already, and they may have been corrected since.
    if (values.timer === 'stopped') return;
    update((current) => ({ ...current, span: timedSpan(startMs, stoppedMs), timer: 'stopped' }));
  });

  useEffect(() => {
    if (timer?.stoppedMs !== undefined) onStopped(timer.startMs, timer.stoppedMs);
  }, [timer]);

  const onNoTimer = useEffectEvent(() => {
    // The timer that this waited for was discarded, perhaps days ago, and the times from before it mean nothing now.
    if (values.timer !== 'started') return;
    update((current) => ({ ...current, span: endingAt(current.span, clock.nowMs()), timer: 'unused' }));
  });

  useEffect(() => {
    if (anyTimer === null) onNoTimer();
  }, [anyTimer]);

  if (!timer || timer.stoppedMs !== undefined) return null;

  const start = format.time(wallTimeAt(timer.startMs, clock.zone));
  return <Notice>{`The timer has been running since ${start}. Stop it to fill in the times.`}</Notice>;
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.pill },
});
