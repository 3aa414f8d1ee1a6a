import type { WallTime } from '@journal/domain/days';
import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import type { DateTimePickerProps } from '../../ports/controls.ts';
import { deviceLocale } from '../locale.ts';
import { pickInDialogs, type DialogAnswer, type PickerDialog } from './pick-in-dialogs.ts';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './picker-date.ts';

const CANCELLED: DialogAnswer = { button: 'cancel' };

/** Android's pickers are dialogs that are opened by a call, so this draws nothing itself. */
export function AndroidPicker({ mode, value, onPick, onCancel }: DateTimePickerProps): null {
  const [openingValue] = useState(value);
  const finish = useEffectEvent((picked: WallTime | undefined) => (picked ? onPick(picked) : onCancel()));

  useEffect(() => {
    let isMounted = true;
    const show = async (dialog: PickerDialog): Promise<DialogAnswer> => (isMounted ? showDialog(dialog) : CANCELLED);

    void pickInDialogs(mode, openingValue, show).then((picked) => {
      if (isMounted) finish(picked);
    });

    return () => {
      isMounted = false;
      void Promise.allSettled([DateTimePickerAndroid.dismiss('time'), DateTimePickerAndroid.dismiss('date')]);
    };
  }, [mode, openingValue]);

  return null;
}

function showDialog({ mode, value, offersChangeDay }: PickerDialog): Promise<DialogAnswer> {
  return new Promise((resolve) => {
    DateTimePickerAndroid.open({
      mode,
      value: toPickerDate(value),
      timeZoneName: PICKER_ZONE,
      is24Hour: deviceLocale().uses24HourClock,
      neutralButton: offersChangeDay ? { label: 'Change day' } : undefined,
      onValueChange: (_event, date) => resolve({ button: 'ok', value: fromPickerDate(date) }),
      onNeutralButtonPress: () => resolve({ button: 'change-day' }),
      onDismiss: () => resolve(CANCELLED),
      // It fails only when the app has no activity to show a dialog in.
      onError: () => resolve(CANCELLED),
    });
  });
}
