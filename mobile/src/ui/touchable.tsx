import type { ReactNode } from 'react';
import { Platform, Pressable, StyleSheet, type PressableProps, type ViewProps } from 'react-native';
import { TOUCH, useColors } from './theme.ts';

export type TouchableProps = Omit<PressableProps, 'style' | 'children' | 'onPress'> & {
  /** What a screen reader says. */
  label: string;
  onPress: () => void;
  style?: ViewProps['style'];
  children: ReactNode;
};

/** Everything that can be tapped is built on this: it has a name, a role, room for a thumb and an answer to touch. */
export function Touchable({ label, role = 'button', onPress, style, disabled, ...props }: TouchableProps): ReactNode {
  const colors = useColors();

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && Platform.OS !== 'android' && styles.pressed,
        disabled && styles.disabled,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  // Hidden overflow keeps Android's ripple within rounded corners.
  target: { minHeight: TOUCH.adult, minWidth: TOUCH.adult, overflow: 'hidden' },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
