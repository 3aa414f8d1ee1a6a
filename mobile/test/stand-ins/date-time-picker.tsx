import type { ReactElement } from 'react';
import { TextInput } from 'react-native';
import type { DateTimePickerProps } from '../../src/ports/controls.ts';

/**
 * `fireEvent.changeText` picks "2027-03-02T19:25", or only a day ("2027-03-02") or a time ("19:25") and keeps the
 * other half. A `blur` event cancels.
 */
export function TestDateTimePicker({ title, value, onPick, onCancel }: DateTimePickerProps): ReactElement {
  function pick(text: string): void {
    const day = /^\d{4}-\d\d-\d\d/.exec(text)?.[0];
    const time = /\d\d:\d\d$/.exec(text)?.[0];
    if (!day && !time) throw new Error(`"${text}" is neither a day nor a time.`);

    onPick(`${day ?? value.slice(0, 10)}T${time ?? value.slice(11)}`);
  }

  return <TextInput aria-label={`${title} picker`} value={value} onChangeText={pick} onBlur={onCancel} />;
}
