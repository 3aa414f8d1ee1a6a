import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { ListRow } from './list-row.tsx';
import { LIGHT } from './palette.ts';
import { useColors } from './theme.ts';

type Props = { title: string; detail?: string; icon?: Icon; value: boolean; onChange: (value: boolean) => void };

/** Goes in a ListCard. */
export function SwitchRow({ value, onChange, ...row }: Props): ReactNode {
  const colors = useColors();

  const control = (
    <Switch
      accessibilityLabel={row.title}
      value={value}
      onValueChange={onChange}
      trackColor={{ false: colors.outline, true: colors.primary }}
      thumbColor={LIGHT.surface}
      style={styles.control}
    />
  );

  return <ListRow {...row} trailing={control} />;
}

const styles = StyleSheet.create({
  // On iOS a switch puts itself at the top of its row.
  control: { alignSelf: 'center' },
});
