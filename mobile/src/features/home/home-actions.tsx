import { useRouter } from 'expo-router';
import { TimerIcon } from 'phosphor-react-native/src/icons/Timer';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useMembers } from '../../journal/members.ts';
import { useSetting } from '../../journal/queries.ts';
import { RUNNING_TIMER } from '../../store/timer.ts';
import { Row } from '../../ui/layout.tsx';
import { StartCheckInButton } from '../../ui/start-check-in-button.tsx';
import { RADIUS, TOUCH, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';
import { TimerBar } from './timer-bar.tsx';

export function HomeActions(): ReactNode {
  const router = useRouter();
  const colors = useColors();
  const timer = useSetting(RUNNING_TIMER);
  const timedReader = useMembers().find(({ id }) => id === timer?.memberId);

  function openTimer(): void {
    // A stopped timer has only its check-in left to save.
    if (timer?.stoppedMs) router.navigate({ pathname: '/check-in', params: { memberId: timer.memberId } });
    else router.navigate('/timer');
  }

  return (
    <>
      {timer && timedReader && <TimerBar timer={timer} name={timedReader.name} onPress={openTimer} />}
      <Row gap="md">
        <StartCheckInButton large grow />
        {!timedReader && (
          <Touchable label="Start timer" onPress={openTimer} style={[styles.round, { borderColor: colors.primary }]}>
            <TimerIcon size={28} color={colors.primary} weight="bold" />
          </Touchable>
        )}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  round: {
    width: TOUCH.child,
    height: TOUCH.child,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderRadius: RADIUS.pill,
  },
});
