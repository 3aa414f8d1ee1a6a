import { useState, type ReactNode } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import type { DateTimePickerProps } from '../ports/controls.ts';
import { useServices } from '../services.ts';
import { EQUAL_SHARE } from './layout.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';
import { useFormat } from './use-format.ts';

const NO_BREAK_SPACE = '\u00A0';

type Props = Omit<DateTimePickerProps, 'onCancel'> & { invalid?: boolean };

/** Shows a date or a time, and opens the system's picker for it. */
export function DateTimeButton({ title, mode, value, onPick, invalid }: Props): ReactNode {
  const { DateTimePicker } = useServices();
  const colors = useColors();
  const format = useFormat();
  const [isOpen, setIsOpen] = useState(false);

  const day = value.slice(0, 10);
  // In a narrow box the line breaks after the day, never before "PM".
  const time = format.time(value).replace(' ', NO_BREAK_SPACE);
  const shown = { date: format.shortDate(day), time, datetime: `${format.relativeDay(day)} ${time}` }[mode];

  return (
    <>
      <Touchable
        label={`${title}, ${shown}`}
        onPress={() => {
          Keyboard.dismiss();
          setIsOpen(true);
        }}
        style={[styles.box, { backgroundColor: colors.surface, borderColor: invalid ? colors.danger : colors.outline }]}
      >
        <Text variant="caption" tone="muted">
          {title}
        </Text>
        <Text variant="strong">{shown}</Text>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          title={title}
          mode={mode}
          value={value}
          onCancel={() => setIsOpen(false)}
          onPick={(picked) => {
            setIsOpen(false);
            onPick(picked);
          }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  box: {
    ...EQUAL_SHARE,
    alignSelf: 'stretch',
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
});
