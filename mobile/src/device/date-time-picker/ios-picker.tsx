import SystemPicker from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { DateTimePickerProps } from '../../ports/controls.ts';
import { RADIUS, SPACE, TOUCH, TYPE, useColors, useIsDark } from '../../ui/theme.ts';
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
          <BarButton label="Cancel" onPress={onCancel} />
          <Text role="heading" style={[TYPE.strong, styles.title, { color: colors.text }]}>
            {title}
          </Text>
          <BarButton label="Done" isMain onPress={() => onPick(shown)} />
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

function BarButton({ label, isMain, onPress }: { label: string; isMain?: boolean; onPress: () => void }): ReactElement {
  const colors = useColors();

  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.button, pressed && styles.pressed]}>
      <Text style={[isMain ? TYPE.strong : TYPE.body, { color: colors.primary }]}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: '#00000066' },
  // The sheet overlaps the backdrop, so that it is dim behind the rounded corners too.
  sheet: { marginTop: -RADIUS.card, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bar: { flexDirection: 'row', alignItems: 'center', paddingTop: SPACE.sm },
  title: { flex: 1, textAlign: 'center' },
  button: { minHeight: TOUCH.adult, justifyContent: 'center', paddingHorizontal: SPACE.gutter },
  pressed: { opacity: 0.6 },
  wheels: { alignSelf: 'center' },
});
