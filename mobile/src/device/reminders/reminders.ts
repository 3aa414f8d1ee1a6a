import { instantOf } from '@journal/domain/days';
import { Mutex } from 'es-toolkit/promise';
import type { NotificationResponse, NotificationTriggerInput } from 'expo-notifications';
import { Platform } from 'react-native';
import type { Clock } from '../../ports/clock.ts';
import type { Reminder, Reminders } from '../../ports/reminders.ts';
import { CHANNEL_ID, loadNotifications } from './load-notifications.ts';
import { calendarFields, remindersToSchedule } from './schedule.ts';

export function deviceReminders(clock: Clock): Reminders {
  // Two replacements that overlapped would leave both lists scheduled.
  const replacing = new Mutex();

  return {
    async replaceAll(reminders) {
      await replacing.acquire();
      await replaceScheduled(reminders, clock).finally(() => replacing.release());
    },
    onTap,
  };
}

async function replaceScheduled(reminders: readonly Reminder[], clock: Clock): Promise<void> {
  const notifications = await loadNotifications();
  const { CALENDAR, DATE } = notifications.SchedulableTriggerInputTypes;

  await notifications.cancelAllScheduledNotificationsAsync();
  if (!(await notifications.getPermissionsAsync()).granted) return;

  for (const { at, title, body, memberId } of remindersToSchedule(reminders, clock)) {
    // A calendar trigger with no zone follows the phone through a flight. Android can only be given an instant.
    const trigger: NotificationTriggerInput =
      Platform.OS === 'ios'
        ? { type: CALENDAR, ...calendarFields(at) }
        : { type: DATE, date: instantOf(at, clock.zone), channelId: CHANNEL_ID };

    await notifications.scheduleNotificationAsync({
      content: { title, body, sound: true, data: { memberId } },
      trigger,
    });
  }
}

function onTap(listener: (memberId: string) => void): () => void {
  let isListening = true;

  const subscribing = import('expo-notifications').then((notifications) => {
    function hear(tap: NotificationResponse | null): void {
      const memberId = tap?.notification.request.content.data?.memberId;
      if (!isListening || typeof memberId !== 'string') return;

      notifications.clearLastNotificationResponse();
      listener(memberId);
    }

    const subscription = notifications.addNotificationResponseReceivedListener(hear);
    hear(notifications.getLastNotificationResponse());
    return subscription;
  });

  return () => {
    isListening = false;
    void subscribing.then((subscription) => subscription.remove());
  };
}
