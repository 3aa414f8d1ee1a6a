import { Alert, type AlertButton } from 'react-native';
import type { Dialogs } from '../ports/controls.ts';

export const deviceDialogs: Dialogs = {
  ask: ({ title, message, choices, cancelLabel = 'Cancel' }) =>
    new Promise((resolve) => {
      const cancel = (): void => resolve(undefined);
      const choiceButtons = choices.map(({ value, label, destructive }, index): AlertButton => ({
        text: label,
        style: destructive ? 'destructive' : 'default',
        isPreferred: index === choices.length - 1 && !destructive,
        onPress: () => resolve(value),
      }));

      // Android places the buttons by their order, and iOS by their style.
      const buttons: AlertButton[] = [{ text: cancelLabel, style: 'cancel', onPress: cancel }, ...choiceButtons];
      Alert.alert(title, message, buttons, { cancelable: true, onDismiss: cancel });
    }),
};
