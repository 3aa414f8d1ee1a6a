import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../ports/controls.ts';
import { Button } from '../../ui/button.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors, useIsDark } from '../../ui/theme.ts';
import { fromPickerDate, PICKER_ZONE, toPickerDate } from './picker-date.ts';

/** A `Modal` is presented by the screen that renders it, so this sheet also opens above a native modal. */
export function IosPicker({ title, mode, value, onPick, onCancel }: DateTimePickerProps): ReactElement {
  const colors = useColors();
  const isDark = useIsDark();
  const insets = useSafeAreaInsets();
  const [shown, setShown] = useState(value);

  return (
    <Modal transparent animationType="fade" onShow={() => Keyboard.dismiss()} onRequestClose={onCancel}>
      <Pressable style={styles.backdrop} accessible={false} onPress={onCancel} />
      <View
        accessibilityViewIsModal
        onAccessibilityEscape={onCancel}
        style={[styles.sheet, { backgroundColor: colors.surface, paddingBottom: insets.bottom + SPACE.sm }]}
      >
        <View style={styles.bar}>
          <Button kind="quiet" label="Cancel" onPress={onCancel} />
          <Text role="heading" variant="strong" centered style={styles.title}>
            {title}
          </Text>
          <Button kind="quiet" label="Done" onPress={() => onPick(shown)} />
        </View>
        {/* With no locale given, the wheels follow the phone's region and its 24-hour setting. */}
        <SystemPicker
          display="spinner"
          mode={mode}
          value={toPickerDate(shown)}
          timeZoneName={PICKER_ZONE}
          themeVariant={isDark ? 'dark' : 'light'}
          textColor={colors.text}
          onValueChange={(_event, date) => setShown(fromPickerDate(date))}
          style={styles.wheels}
        />
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#00000066' },
  // The sheet overlaps the backdrop, so that it is dim behind the rounded corners too.
  sheet: { marginTop: -RADIUS.card, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bar: { flexDirection: 'row', alignItems: 'center', padding: SPACE.sm },
  title: { flex: 1 },
  wheels: { alignSelf: 'center' },
});
