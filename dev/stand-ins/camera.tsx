import { useImperativeHandle, useState, type ReactElement } from 'react';
import { Image, Pressable, StyleSheet, Text, View } from 'react-native';
import type { CameraProps } from '../../mobile/src/ports/camera.ts';
import { SAMPLE_ISBNS } from '../server-stand-ins/sample-books.ts';
import { SAMPLE_COVER, SAMPLE_PAGE, uriOfSample } from './sample-photos.ts';

const ISBN_NOT_IN_CATALOGUE = '9798786115322';
const BARCODES = [...SAMPLE_ISBNS, ISBN_NOT_IN_CATALOGUE];

/** Its buttons choose what is held in front of the camera. */
export function BrowserCamera({ ref, style, onBarcode }: CameraProps): ReactElement {
  const [sample, setSample] = useState(onBarcode ? SAMPLE_COVER : SAMPLE_PAGE);
  const [barcodesShown, setBarcodesShown] = useState(0);
  const uri = uriOfSample(sample);

  useImperativeHandle(ref, () => ({ takePhoto: () => Promise.resolve(uri) }));

  function showNextBarcode(): void {
    onBarcode?.(BARCODES[barcodesShown % BARCODES.length] ?? ISBN_NOT_IN_CATALOGUE);
    setBarcodesShown(barcodesShown + 1);
  }

  return (
    <View style={[styles.view, style]}>
      <Image source={{ uri }} resizeMode="contain" style={StyleSheet.absoluteFill} />
      <View style={styles.buttons}>
        <SampleButton label="Sample cover" onPress={() => setSample(SAMPLE_COVER)} />
        <SampleButton label="Sample page" onPress={() => setSample(SAMPLE_PAGE)} />
        {onBarcode && <SampleButton label="Sample barcode" onPress={showNextBarcode} />}
      </View>
    </View>
  );
}

function SampleButton({ label, onPress }: { label: string; onPress: () => void }): ReactElement {
  return (
    <Pressable role="button" onPress={onPress} style={styles.button}>
      <Text style={styles.label}>{label}</Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // The buttons sit halfway down one side, clear of a screen's own controls at the top and the bottom.
  view: { justifyContent: 'center', alignItems: 'flex-end', backgroundColor: '#2b2622' },
  buttons: { gap: 6, padding: 6 },
  button: { paddingHorizontal: 10, paddingVertical: 8, borderRadius: 16, backgroundColor: '#000000b0' },
  label: { color: 'white', fontSize: 12, textAlign: 'center' },
});
