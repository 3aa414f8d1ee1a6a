import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import type { ReactNode } from 'react';
import { View } from 'react-native';

/** Phosphor draws only the closing mark. */
export function OpeningQuote({ size, color }: { size: number; color: string }): ReactNode {
  return (
    <View style={{ width: size, transform: [{ rotate: '180deg' }] }}>
      <QuotesIcon size={size} color={color} weight="fill" />
    </View>
  );
}
