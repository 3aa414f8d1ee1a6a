import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../services.ts';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

type Props = {
  label: string;
  /** When the short label would not do for a screen reader. */
  spokenLabel?: string;
  role?: 'radio' | 'checkbox' | 'button';
  selected?: boolean;
  onPress: () => void;
};

export function Chip({ label, spokenLabel = label, role = 'radio', selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();

  return (
    <Touchable
      label={spokenLabel}
      role={role}
      aria-checked={selected}
      onPress={() => {
        haptics.selected();
        onPress();
      }}
      style={[styles.chip, { backgroundColor: selected ? colors.primary : colors.sunken }]}
    >
      <Text variant="label" tone={selected ? 'onPrimary' : 'text'} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    justifyContent: 'center',
    flexShrink: 1,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.card,
  },
});
