import type * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

export const CHANNEL_ID = 'reminders';

/** The library, ready for use: Android asks for the permission only once the app has a channel. */
export async function loadNotifications(): Promise<typeof Notifications> {
  const notifications = await import('expo-notifications');

  if (Platform.OS === 'android') {
    const importance = notifications.AndroidImportance.DEFAULT;
    await notifications.setNotificationChannelAsync(CHANNEL_ID, { name: 'Reading reminders', importance });
  }
  return notifications;
}
