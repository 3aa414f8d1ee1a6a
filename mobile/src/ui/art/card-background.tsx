import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { PAINTS } from './art-colors.ts';
import { ArtFrame } from './art-frame.tsx';
import { BOTTOM_BAND, TOP_BAND } from './drawings/card-design.ts';
import { CARD_BACKGROUNDS } from './drawings/cards.ts';
import { Picture } from './picture.tsx';

export { CARD_BACKGROUNDS };

type Props = {
  /** A key of `CARD_BACKGROUNDS`. */
  background: string;
  width: number;
  height: number;
};

/** The padding that keeps a card's text clear of the ornament. */
export function cardPadding(width: number): { paddingTop: number; paddingBottom: number } {
  return {
    paddingTop: (width * TOP_BAND.height) / TOP_BAND.width,
    paddingBottom: (width * BOTTOM_BAND.height) / BOTTOM_BAND.width,
  };
}

/** The middle is a plain view: Android draws an SVG into a bitmap of its size, which a long excerpt would make huge. */
export function CardBackground({ background, width, height }: Props): ReactElement {
  const { design, scheme } = CARD_BACKGROUNDS.find(({ key }) => key === background) ?? CARD_BACKGROUNDS[0];

  return (
    <ArtFrame width={width} height={height}>
      <View style={[styles.ground, { backgroundColor: PAINTS[design.ground][scheme] }]}>
        <Picture drawing={design.top} width={width} scheme={scheme} />
        <Picture drawing={design.bottom} width={width} scheme={scheme} />
      </View>
    </ArtFrame>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, justifyContent: 'space-between' },
});
