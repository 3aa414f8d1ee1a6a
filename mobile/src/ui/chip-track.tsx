import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../services.ts';
import { Chip } from './chip.tsx';
import { Row, useIsLargeText } from './layout.tsx';
import { Strip } from './strip.tsx';
import { Text } from './text.tsx';
import { RADIUS, SPACE, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

type Props<Value> = {
  choices: readonly { value: Value; label: string; spokenLabel?: string }[];
  chosen: Value | null;
  onChoose: (value: Value) => void;
};

/** A few short choices, joined in one track that fills the line. With large text they wrap. */
export function ChipTrack<Value extends string | number>({ choices, chosen, onChoose }: Props<Value>): ReactNode {
  const colors = useColors();
  const { haptics } = useServices();
  const paddingHorizontal = useIsLargeText() ? SPACE.md : SPACE.xs;

  return (
    <Row wrap role="radiogroup" style={[styles.track, { backgroundColor: colors.sunken }]}>
      {choices.map(({ value, label, spokenLabel = label }) => (
        <Touchable
          key={value}
          role="radio"
          label={spokenLabel}
          aria-checked={value === chosen}
          onPress={() => {
            haptics.selected();
            onChoose(value);
          }}
          style={[styles.chip, { paddingHorizontal }, value === chosen && { backgroundColor: colors.primary }]}
        >
          <Text variant="label" tone={value === chosen ? 'onPrimary' : 'text'} centered>
            {label}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

type LineProps<Value> = Props<Value> & {
  /** The narrowest window in which the track fits, at the usual text size. */
  leastWidth: number;
};

/** A ChipTrack for where height is dear: choices that do not fit scroll sideways. */
export function ChipLine<Value extends string>({ leastWidth, ...track }: LineProps<Value>): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= leastWidth) return <ChipTrack {...track} />;

  return (
    <Strip>
      {track.choices.map(({ value, ...labels }) => (
        <Chip key={value} {...labels} selected={value === track.chosen} onPress={() => track.onChoose(value)} />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  track: { borderRadius: RADIUS.card },
  chip: { flexGrow: 1, justifyContent: 'center', borderRadius: RADIUS.card },
});
