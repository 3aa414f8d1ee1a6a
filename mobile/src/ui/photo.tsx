import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePhotoUri } from '../journal/photos.ts';
import { RADIUS, useColors } from './theme.ts';

type Size = { width: number; height: number };

type Props = Size & {
  photoKey: string;
  /** Where a photo that is lower than its box goes. A cover stands on the bottom. */
  position?: 'center' | 'bottom';
  /** Fills the box until the photo is on this phone. */
  placeholder?: ReactNode;
};

/** A whole photo, in its own proportions, within a box that never changes size. It is decorative. */
export function Photo({ photoKey, width, height, position = 'center', placeholder = <Blank /> }: Props): ReactNode {
  const colors = useColors();
  const uri = usePhotoUri(photoKey);
  // A list reuses this component for other photos, so what it learns is kept with the key that it is about.
  const [loaded, setLoaded] = useState<{ photoKey: string; ratio: number }>();
  const [brokenKey, setBrokenKey] = useState<string>();

  const box = { width, height };
  // Once its shape is known the frame closes in on the photo, which rounds its corners and moves nothing.
  const frame = loaded?.photoKey === photoKey ? fitWithin(box, loaded.ratio) : undefined;

  return (
    <View aria-hidden style={[box, position === 'bottom' ? styles.standing : styles.centered]}>
      {uri === undefined || brokenKey === photoKey ? (
        placeholder
      ) : (
        <Image
          source={{ uri }}
          recyclingKey={photoKey}
          // The photo is a file of ours already, so a disk cache would only hold it twice.
          cachePolicy="memory"
          contentFit="contain"
          contentPosition={position}
          onLoad={({ source }) => setLoaded({ photoKey, ratio: source.height / source.width })}
          onError={() => setBrokenKey(photoKey)}
          style={frame ? [frame, styles.framed, { borderColor: colors.shadow }] : box}
        />
      )}
    </View>
  );
}

/** `ratio` is height over width. */
function fitWithin(box: Size, ratio: number): Size {
  const width = Math.min(box.width, box.height / ratio);
  return { width, height: width * ratio };
}

function Blank(): ReactNode {
  const colors = useColors();

  return (
    <View style={[styles.blank, { backgroundColor: colors.sunken }]}>
      <ImageIcon size={28} color={colors.outline} />
    </View>
  );
}

const styles = StyleSheet.create({
  standing: { justifyContent: 'flex-end' },
  centered: { justifyContent: 'center' },
  framed: { alignSelf: 'center', borderRadius: RADIUS.cover / 2, borderWidth: StyleSheet.hairlineWidth },
  blank: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.cover },
});
