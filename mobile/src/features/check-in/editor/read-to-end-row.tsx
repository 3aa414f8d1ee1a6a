import { CheckSquareIcon } from 'phosphor-react-native/src/icons/CheckSquare';
import { SquareIcon } from 'phosphor-react-native/src/icons/Square';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';

type Props = { title: string; isOn: boolean; onChange: (isOn: boolean) => void };

/** A chosen book with its mark. Each has its own, since a chapter may follow two picture books. */
export function ReadToEndRow({ title, isOn, onChange }: Props): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();

  function toggle(): void {
    haptics.selected();
    onChange(!isOn);
  }

  return (
    <Touchable
      role="checkbox"
      label={`${title}, read to the end`}
      aria-checked={isOn}
      onPress={toggle}
      style={styles.row}
    >
      <Row stacks gap="md">
        <Column grow>
          <Text variant="strong" numberOfLines={2}>
            {title}
          </Text>
        </Column>
        <Row gap="xs">
          <Text variant="caption" tone={isOn ? 'text' : 'muted'}>
            Read to the end
          </Text>
          {isOn ? (
            <CheckSquareIcon size={30} color={colors.primary} weight="fill" />
          ) : (
            <SquareIcon size={30} color={colors.outline} />
          )}
        </Row>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { justifyContent: 'center' },
});
