import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { EQUAL_SHARE, useIsLargeText } from './layout.tsx';
import { Text, type Tone } from './text.tsx';
import { RADIUS, SPACE, TOUCH, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

const TONES = {
  primary: 'onPrimary',
  secondary: 'primary',
  quiet: 'primary',
  danger: 'danger',
  /** A main action that cannot be undone. */
  destructive: 'onPrimary',
} as const;

type ButtonProps = {
  label: string;
  onPress: () => void;
  kind?: keyof typeof TONES;
  /** Left out with large text, which needs its room. */
  icon?: Icon;
  /** With large text only this shows: for a lesser action that has to share a line which never scrolls. */
  largeTextIcon?: Icon;
  /** For what a child presses. */
  large?: boolean;
  /** Shares a row equally with its siblings. */
  grow?: boolean;
  disabled?: boolean;
  busy?: boolean;
};

export function Button({ label, kind = 'primary', icon: Glyph, large, grow, busy, ...props }: ButtonProps): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();
  const tone = TONES[kind];
  const disabled = props.disabled || busy;

  if (isLargeText && props.largeTextIcon) {
    return <IconButton label={label} icon={props.largeTextIcon} onPress={props.onPress} disabled={disabled} />;
  }

  return (
    <Touchable
      label={label}
      onPress={props.onPress}
      disabled={disabled}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'primary' && [styles.tall, { backgroundColor: colors.primary }],
        kind === 'destructive' && [styles.tall, { backgroundColor: colors.danger }],
        kind === 'secondary' && [styles.tall, styles.outlined, { borderColor: colors.primary }],
        large && styles.large,
        grow && EQUAL_SHARE,
      ]}
    >
      {busy && <ActivityIndicator color={colors[tone]} />}
      {Glyph && !busy && !isLargeText && <Glyph size={22} color={colors[tone]} weight="bold" />}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

type IconButtonProps = { label: string; icon: Icon; onPress: () => void; tone?: Tone; disabled?: boolean };

export function IconButton({ icon: Glyph, tone = 'primary', ...props }: IconButtonProps): ReactNode {
  const colors = useColors();

  return (
    <Touchable style={styles.iconButton} {...props}>
      <Glyph size={24} color={colors[tone]} weight="bold" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.pill,
  },
  tall: { minHeight: 56 },
  large: { minHeight: TOUCH.child },
  outlined: { borderWidth: 1.5 },
  label: { flexShrink: 1 },
  iconButton: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
