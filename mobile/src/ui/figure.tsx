import type { ReactNode } from 'react';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';

type Props = { label: string; value: string; /** Goes beside the value. */ children?: ReactNode };

/** A number over its name. */
export function Figure({ label, value, children }: Props): ReactNode {
  return (
    <Column accessible aria-label={`${label}, ${value}`}>
      <Row gap="sm">
        <Text variant="figure">{value}</Text>
        {children}
      </Row>
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </Column>
  );
}
