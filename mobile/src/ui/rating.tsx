import { plural } from '@journal/domain/text';
import { StarIcon } from 'phosphor-react-native/src/icons/Star';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../services.ts';
import { Row } from './layout.tsx';
import { RADIUS, useColors } from './theme.ts';
import { Touchable } from './touchable.tsx';

const STAR_COUNTS = [1, 2, 3, 4, 5];

/** Shows a rating. An average fills the nearest whole number of stars. */
export function Stars({ rating }: { rating: number }): ReactNode {
  return (
    <Row accessible role="img" aria-label={`${Number(rating.toFixed(1))} of 5 stars`}>
      {STAR_COUNTS.map((count) => (
        <Star key={count} size={16} isFilled={count <= Math.round(rating)} />
      ))}
    </Row>
  );
}

type InputProps = { rating: number | null; onChange: (rating: number | null) => void };

/** Tapping the chosen star again takes the rating away. */
export function RatingInput({ rating, onChange }: InputProps): ReactNode {
  const { haptics } = useServices();

  function choose(count: number): void {
    haptics.selected();
    onChange(count === rating ? null : count);
  }

  return (
    <Row role="radiogroup">
      {STAR_COUNTS.map((count) => (
        <Touchable
          key={count}
          role="radio"
          label={plural(count, 'star')}
          aria-checked={count === rating}
          onPress={() => choose(count)}
          style={styles.target}
        >
          <Star size={34} isFilled={count <= (rating ?? 0)} />
        </Touchable>
      ))}
    </Row>
  );
}

function Star({ size, isFilled }: { size: number; isFilled: boolean }): ReactNode {
  const { outline, honey } = useColors();

  return (
    <StarIcon size={size} weight="duotone" color={outline} duotoneColor={honey} duotoneOpacity={isFilled ? 1 : 0} />
  );
}

const styles = StyleSheet.create({
  target: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
