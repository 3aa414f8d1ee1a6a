import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SpotArt } from '../../ui/art/spot-art.tsx';
import { Column, Row, useIsLargeText } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** The picture is beside the words, not above them, so that the prices are in view without scrolling. */
export function OfferHeading(): ReactNode {
  const { width } = useWindowDimensions();
  const isLargeText = useIsLargeText();

  return (
    <Row gap="sm">
      <Column grow>
        <Text variant="title" role="heading">
          Premium
        </Text>
        <Text tone="muted">One subscription for the whole family.</Text>
      </Column>
      {!isLargeText && <SpotArt name="premium" size={Math.min(180, width * 0.38)} />}
    </Row>
  );
}
