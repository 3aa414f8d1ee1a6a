import type { Icon } from 'phosphor-react-native';
import type { ReactNode } from 'react';
import { Switch } from 'react-native';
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
    />
  );

  return <ListRow {...row} trailing={control} />;
}
