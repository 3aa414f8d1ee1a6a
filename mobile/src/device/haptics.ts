import { noop } from 'es-toolkit/function';
import {
  AndroidHaptics,
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';
import type { Haptics } from '../ports/controls.ts';

/** Android's own effects respect the phone's "touch feedback" setting. A phone too old for one stays still. */
function play(onAndroid: AndroidHaptics, onIos: () => Promise<void>): void {
  const played = Platform.OS === 'android' ? performAndroidHapticsAsync(onAndroid) : onIos();
  played.catch(noop);
}

export const deviceHaptics: Haptics = {
  selected: () => play(AndroidHaptics.Clock_Tick, selectionAsync),
  saved: () => play(AndroidHaptics.Virtual_Key, () => impactAsync(ImpactFeedbackStyle.Light)),
  celebrated: () => play(AndroidHaptics.Confirm, () => notificationAsync(NotificationFeedbackType.Success)),
  failed: () => play(AndroidHaptics.Reject, () => notificationAsync(NotificationFeedbackType.Error)),
};
