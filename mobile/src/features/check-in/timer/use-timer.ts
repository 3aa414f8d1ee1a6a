import { isTooShort } from '@journal/domain/check-in/timer';
import type { Member } from '@journal/domain/documents';
import { useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useMembers, useRouteMember } from '../../../journal/members.ts';
import { useSetting } from '../../../journal/queries.ts';
import { useServices } from '../../../services.ts';
import { RUNNING_TIMER, type RunningTimer } from '../../../store/timer.ts';
import { useAction } from '../../../ui/use-action.ts';
import { startTimer } from '../data/timer.ts';

/** The phone's timer, which is started if there is none. Once it has stopped, the editor takes this screen's place. */
export function useTimer(): { timer: RunningTimer; reader: Member } | undefined {
  const router = useRouter();
  const store = useStore();
  const member = useRouteMember();
  const timer = useSetting(RUNNING_TIMER);
  const reader = useMembers().find(({ id }) => id === timer?.memberId);

  const start = useAction(() => store.write((writer) => startTimer(writer, member.id)));
  const onOpen = useEffectEvent(() => start.run());
  useEffect(() => onOpen(), []);

  const stoppedReaderId = timer?.stoppedMs === undefined ? undefined : reader?.id;
  useEffect(() => {
    if (stoppedReaderId) router.dismissTo({ pathname: '/check-in', params: { memberId: stoppedReaderId } });
  }, [router, stoppedReaderId]);

  return timer && reader && !stoppedReaderId ? { timer, reader } : undefined;
}

export type TimerActions = { stop: () => void; stopAt: (stoppedMs: number) => void; discard: () => void };

const DISCARD = { value: 'discard', label: 'Discard', destructive: true } as const;

export function useTimerActions(timer: RunningTimer): TimerActions {
  const { clock, dialogs, haptics } = useServices();
  const router = useRouter();
  const store = useStore();

  async function stopAt(stoppedMs: number): Promise<void> {
    await store.write(({ saveSetting }) => saveSetting(RUNNING_TIMER, { ...timer, stoppedMs }));
    haptics.selected();
  }

  async function throwAway(): Promise<void> {
    await store.write(({ saveSetting }) => saveSetting(RUNNING_TIMER, null));
    router.back();
  }

  async function stop(): Promise<void> {
    const nowMs = clock.nowMs();
    if (!isTooShort(timer.startMs, nowMs)) return stopAt(nowMs);

    const answer = await dialogs.ask({
      title: 'That was under half a minute',
      choices: [DISCARD, { value: 'keep', label: 'Log 1 minute' }],
      cancelLabel: 'Keep reading',
    });
    if (answer === 'keep') await stopAt(nowMs);
    if (answer === 'discard') await throwAway();
  }

  async function discard(): Promise<void> {
    const answer = await dialogs.ask({
      title: 'Discard this timer?',
      message: 'No minutes are saved.',
      choices: [DISCARD],
    });
    if (answer) await throwAway();
  }

  return { stop: useAction(stop).run, stopAt: useAction(stopAt).run, discard: useAction(discard).run };
}
