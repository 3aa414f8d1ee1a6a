import type { WallTime } from '@journal/domain/days';
import type { DateTimePickerProps } from '../../ports/controls.ts';

export type PickerDialog = { mode: 'date' | 'time'; value: WallTime; offersChangeDay: boolean };
export type DialogAnswer = { button: 'ok'; value: WallTime } | { button: 'cancel' | 'change-day' };

/**
 * Android has a dialog for a date and one for a time, but none for both. The time is what usually changes, so its
 * dialog comes first, with a detour to the date's. Resolves to undefined when it is cancelled.
 */
export async function pickInDialogs(
  mode: DateTimePickerProps['mode'],
  value: WallTime,
  show: (dialog: PickerDialog) => Promise<DialogAnswer>,
): Promise<WallTime | undefined> {
  const answer = await show({ mode: mode === 'date' ? 'date' : 'time', value, offersChangeDay: mode === 'datetime' });
  if (answer.button === 'ok') return answer.value;
  if (answer.button === 'cancel') return undefined;

  const day = await show({ mode: 'date', value, offersChangeDay: false });
  return pickInDialogs(mode, day.button === 'ok' ? day.value : value, show);
}
