import { CheckCircleIcon } from 'phosphor-react-native/src/icons/CheckCircle';
import { CircleIcon } from 'phosphor-react-native/src/icons/Circle';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Product } from '../../ports/purchases.ts';
import { Row } from '../../ui/layout.tsx';
import { Pill } from '../../ui/pill.tsx';
import { Text } from '../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { Touchable } from '../../ui/touchable.tsx';

const PERIODS = {
  monthly: { name: 'Monthly', every: 'a month' },
  quarterly: { name: 'Quarterly', every: 'every 3 months' },
  yearly: { name: 'Yearly', every: 'a year' },
};

/** "$24.99 a year" */
export function priceOf({ displayPrice, period }: Product): string {
  return `${displayPrice} ${PERIODS[period].every}`;
}

type Props = { product: Product; percentSaved: number; selected: boolean; onPress: () => void };

export function PeriodOption({ product, percentSaved, selected, onPress }: Props): ReactNode {
  const colors = useColors();
  const { name } = PERIODS[product.period];
  const saving = percentSaved > 0 ? `Save ${percentSaved}%` : undefined;
  const look = { backgroundColor: colors.surface, borderColor: selected ? colors.primary : colors.sunken };

  return (
    <Touchable
      label={[name, priceOf(product), saving].filter(Boolean).join(', ')}
      role="radio"
      aria-checked={selected}
      onPress={onPress}
      style={[styles.option, look]}
    >
      {selected ? (
        <CheckCircleIcon size={24} color={colors.primary} weight="fill" />
      ) : (
        <CircleIcon size={24} color={colors.outline} />
      )}
      <Row stacks grow gap="xs" style={styles.words}>
        <Row wrap style={styles.name}>
          <Text variant="strong">{name}</Text>
          {saving && <Pill tone="primary">{saving}</Pill>}
        </Row>
        <Text variant="strong">{product.displayPrice}</Text>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.sm,
    borderWidth: 2,
    borderRadius: RADIUS.field,
  },
  words: { justifyContent: 'space-between' },
  name: { flexShrink: 1, columnGap: SPACE.sm },
});
