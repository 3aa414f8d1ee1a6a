import type { WallTime } from '@journal/domain/days';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../../mobile/src/ports/controls.ts';
import { confirmInSheet, element } from './system-sheet.ts';

/** The browser's input for each mode, and the part of a wall time that it edits. */
const INPUTS = {
  date: { type: 'date', from: 0, to: 10 },
  time: { type: 'time', from: 11, to: 16 },
  datetime: { type: 'datetime-local', from: 0, to: 16 },
};

export function BrowserDateTimePicker({ title, mode, value, onPick, onCancel }: DateTimePickerProps): null {
  const finish = useEffectEvent((picked: WallTime | undefined) => (picked ? onPick(picked) : onCancel()));

  useEffect(() => {
    const { type, from, to } = INPUTS[mode];
    const input = element('input', 'padding: 8px; font: inherit');
    Object.assign(input, { type, value: value.slice(from, to), ariaLabel: `${title} picker` });

    const mounted = new AbortController();
    void confirmInSheet('Done', { title, content: input, signal: mounted.signal }).then((isDone) => {
      if (mounted.signal.aborted) return;
      finish(isDone && input.value ? value.slice(0, from) + input.value + value.slice(to) : undefined);
    });

    return () => mounted.abort();
  }, [title, mode, value]);

  return null;
}
