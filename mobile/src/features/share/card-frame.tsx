import { useState, type ReactNode, type Ref } from 'react';
import { PixelRatio, StyleSheet, useWindowDimensions, View, type HostInstance, type ViewStyle } from 'react-native';
import { CARD_BACKGROUNDS, CardBackground, cardPadding } from '../../ui/art/card-background.tsx';
import { DARK, LIGHT } from '../../ui/palette.ts';
import { RADIUS, SPACE, useColors } from '../../ui/theme.ts';
import { BackdropPhoto } from './backdrop-photo.tsx';
import { CardLookContext, DESIGN_WIDTH } from './card-look.tsx';

export const CARD_WIDTH_PX = 1080;
const LEAST_HEIGHT_TO_WIDTH = 5 / 4;

/** 88% opaque, so that the dark theme's text keeps 4.5:1 over a white photo too. */
const PHOTO_PANEL = `${DARK.background}E0`;

export type Backdrop = { preset: string } | { photoKey: string };
export const FIRST_BACKDROP: Backdrop = { preset: CARD_BACKGROUNDS[0].key };

type Props = { ref: Ref<HostInstance>; backdrop: Backdrop; children: ReactNode };

/** The card is laid out at the size that it is captured at, and only its preview is shrunk. `ref` is the card. */
export function CardFrame({ ref, backdrop, children }: Props): ReactNode {
  const window = useWindowDimensions();
  const { shadow } = useColors();
  const width = Math.ceil(CARD_WIDTH_PX / PixelRatio.get());
  const leastHeight = width * LEAST_HEIGHT_TO_WIDTH;
  const [height, setHeight] = useState(leastHeight);

  const unit = width / DESIGN_WIDTH;
  const preset = CARD_BACKGROUNDS.find(({ key }) => 'preset' in backdrop && key === backdrop.preset);
  const scheme = preset?.scheme ?? 'dark';
  const scale = Math.min(window.width - 2 * SPACE.gutter, window.height * 0.42) / width;

  return (
    <View style={[styles.preview, { width: width * scale, height: height * scale, boxShadow: `0 4px 16px ${shadow}` }]}>
      <View style={[styles.shrunk, { width, transform: [{ scale }] }]}>
        <View
          ref={ref}
          testID="card"
          accessible
          collapsable={false}
          onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
          style={[styles.card, { minHeight: leastHeight }]}
        >
          <View style={StyleSheet.absoluteFill}>
            {'preset' in backdrop ? (
              <CardBackground background={backdrop.preset} width={width} height={height} />
            ) : (
              <BackdropPhoto photoKey={backdrop.photoKey} size={{ width, height: Math.min(height, 2 * width) }} />
            )}
          </View>
          <CardLookContext value={{ unit, scheme, colors: scheme === 'dark' ? DARK : LIGHT }}>
            <View style={[styles.content, { gap: 6 * unit }, preset ? betweenOrnaments(unit) : belowFaces(unit)]}>
              {children}
            </View>
          </CardLookContext>
        </View>
      </View>
    </View>
  );
}

function betweenOrnaments(unit: number): ViewStyle {
  return { ...cardPadding(DESIGN_WIDTH * unit), flexGrow: 1, paddingHorizontal: 22 * unit, marginVertical: 6 * unit };
}

/** On a panel, with the top of the photo left clear. */
function belowFaces(unit: number): ViewStyle {
  return {
    margin: 12 * unit,
    marginTop: 220 * unit,
    padding: 12 * unit,
    borderRadius: 16 * unit,
    backgroundColor: PHOTO_PANEL,
  };
}

const styles = StyleSheet.create({
  preview: { alignSelf: 'center', overflow: 'hidden', borderRadius: RADIUS.field },
  shrunk: { position: 'absolute', transformOrigin: 'top left' },
  card: { justifyContent: 'flex-end', backgroundColor: DARK.background },
  content: { alignItems: 'center', justifyContent: 'center' },
});
