import { useRouter } from 'expo-router';
import { use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStore } from '../../journal/journal.ts';
import { ActiveMemberContext, useMembers } from '../../journal/members.ts';
import { useJournalQuery, useSetting } from '../../journal/queries.ts';
import { useSession } from '../../journal/session.ts';
import { useToday } from '../../journal/today.ts';
import { useForeground } from '../../journal/use-foreground.ts';
import type { Reminder } from '../../ports/reminders.ts';
import { useServices } from '../../services.ts';
import { ACTIVE_MEMBER_ID } from '../../store/members.ts';
import { useAction } from '../../ui/use-action.ts';
import { dueReminders, REMINDER_TIMES } from './reminders.ts';

/** Keeps the phone's notifications in step with the plans, and answers a tap on one. */
export function PlanReminders(): null {
  useScheduling();
  useTaps();
  return null;
}

function useScheduling(): void {
  const { reminders, monitor } = useServices();
  const session = useSession();
  const today = useToday();
  const times = useSetting(REMINDER_TIMES);
  const due = useJournalQuery(['reminders', times, today], async (db) =>
    times ? dueReminders(db, times, today) : null,
  );

  function schedule(list: Reminder[] | null | undefined): void {
    if (list) reminders.replaceAll(list).catch((error: unknown) => monitor.report('device', error));
  }
  const onDue = useEffectEvent(schedule);

  useEffect(() => onDue(due), [due]);
  // The phone may be in another time zone by now.
  useForeground(() => schedule(due));

  // Not on unmounting: that also happens when Android closes the app, whose reminders must still ring.
  useEffect(
    () =>
      session.state.subscribe(({ stage }) => {
        if (stage === 'signed-out' || stage === 'no-family') onDue([]);
      }),
    [session],
  );
}

function useTaps(): void {
  const { reminders } = useServices();
  const router = useRouter();
  const store = useStore();
  const members = useMembers();
  const hasActiveMember = use(ActiveMemberContext) !== undefined;
  const [tap, setTap] = useState<{ memberId: string }>();
  const answeredTap = useRef(tap);

  const switchTo = useAction(async (memberId: string) => {
    if (!members.some(({ id }) => id === memberId)) return;

    await store.write(({ saveSetting }) => saveSetting(ACTIVE_MEMBER_ID, memberId));
    setTap({ memberId });
  });
  const onTap = useEffectEvent(switchTo.run);
  useEffect(() => reminders.onTap((memberId) => onTap(memberId)), [reminders]);

  // The editor can be shown only once a member is active.
  useEffect(() => {
    if (!hasActiveMember || tap === answeredTap.current) return;

    answeredTap.current = tap;
    router.navigate({ pathname: '/check-in', params: tap });
  }, [hasActiveMember, router, tap]);
}
