import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useServices } from '../services.ts';
import { Avatar } from './art/avatar.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { Tick } from './tick.tsx';
import { Touchable } from './touchable.tsx';

/** At the usual text size. */
const MOST_WIDTH = 104;

type Props = {
  name: string;
  avatarKey: string;
  role: 'radio' | 'checkbox';
  selected: boolean;
  hidesName?: boolean;
  onPress: () => void;
};

/** A face to choose. */
export function MemberTile({ name, avatarKey, role, selected, hidesName, onPress }: Props): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();
  const maxWidth = MOST_WIDTH * useWindowDimensions().fontScale;

  function choose(): void {
    haptics.selected();
    onPress();
  }

  return (
    <Touchable label={name} role={role} aria-checked={selected} onPress={choose} style={[styles.tile, { maxWidth }]}>
      <View style={[styles.ring, { borderColor: selected ? colors.primary : 'transparent' }]}>
        <Avatar avatarKey={avatarKey} size={56} />
        {selected && <Tick />}
      </View>
      {!hidesName && (
        <Text variant={selected ? 'label' : 'caption'} centered numberOfLines={2}>
          {name}
        </Text>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: SPACE.xs, padding: 2, borderRadius: RADIUS.field },
  ring: { padding: 2, borderWidth: 2, borderRadius: RADIUS.pill },
});
