import { noop } from 'es-toolkit/function';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { IconButton } from './button.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

type Props = {
  label: string;
  /** What one step is, for a screen reader: "month". */
  unit: string;
  /** Left out where there is nowhere further to go. */
  onPrevious?: () => void;
  onNext?: () => void;
};

/** Steps back and forth in time. */
export function Stepper({ label, unit, onPrevious, onNext }: Props): ReactNode {
  return (
    <Row>
      <IconButton label={`Previous ${unit}`} icon={CaretLeftIcon} onPress={onPrevious ?? noop} disabled={!onPrevious} />
      <Column grow>
        <Text variant="strong" centered>
          {label}
        </Text>
      </Column>
      <IconButton label={`Next ${unit}`} icon={CaretRightIcon} onPress={onNext ?? noop} disabled={!onNext} />
    </Row>
  );
}
