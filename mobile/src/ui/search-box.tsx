import { MagnifyingGlassIcon } from 'phosphor-react-native/src/icons/MagnifyingGlass';
import { XIcon } from 'phosphor-react-native/src/icons/X';
import type { ReactNode } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { IconButton } from './button.tsx';
import { Row, useIsLargeText } from './layout.tsx';
import { INPUT_TYPE, RADIUS, SPACE, TOUCH, useColors } from './theme.ts';

type Props = { label: string; value: string; onChange: (text: string) => void };

export function SearchBox({ label, value, onChange }: Props): ReactNode {
  const colors = useColors();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="sm" style={[styles.box, { backgroundColor: colors.sunken }]}>
      <MagnifyingGlassIcon size={20} color={colors.muted} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={isLargeText ? 'Search' : label}
        placeholderTextColor={colors.muted}
        value={value}
        onChangeText={onChange}
        autoCorrect={false}
        enterKeyHint="search"
        style={[styles.input, { color: colors.text }]}
      />
      {value !== '' && <IconButton label="Clear search" icon={XIcon} tone="muted" onPress={() => onChange('')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  box: { paddingStart: SPACE.lg, borderRadius: RADIUS.pill },
  input: { ...INPUT_TYPE, flex: 1, minWidth: 0, minHeight: TOUCH.adult },
});
