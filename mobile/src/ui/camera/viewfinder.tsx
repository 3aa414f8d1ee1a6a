import { FlashlightIcon } from 'phosphor-react-native/src/icons/Flashlight';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useRef, useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { UserError } from '../../journal/failure.ts';
import type { CameraHandle } from '../../ports/camera.ts';
import { useServices } from '../../services.ts';
import { Column, Row } from '../layout.tsx';
import { DARK } from '../palette.ts';
import { Text } from '../text.tsx';
import { RADIUS, SPACE, useColors } from '../theme.ts';
import { Touchable } from '../touchable.tsx';
import { useAction } from '../use-action.ts';
import { useAnnouncement } from '../use-announcement.ts';

const NOT_STARTED = 'The camera did not start. Close other apps that use it, or choose a photo.';

type Props = {
  /** What to point the camera at. */
  hint: string;
  onPhoto: (uri: string) => void;
  onLibrary: () => void;
  onBarcode?: (digits: string) => void;
  /** The last photo is still being read. */
  busy?: boolean;
  /** Lies over the foot of the picture. */
  overlay?: ReactNode;
  /** Goes between the picture and the shutter. */
  children?: ReactNode;
};

/** The live picture and its controls, filling a `list` screen. Mount it once the camera is allowed. */
export function Viewfinder({ hint, onPhoto, onLibrary, onBarcode, busy, overlay, children }: Props): ReactNode {
  const { Camera, haptics, monitor } = useServices();
  const colors = useColors();
  const camera = useRef<CameraHandle>(null);
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [hasFailed, setHasFailed] = useState(false);
  const shownHint = hasFailed ? NOT_STARTED : hint;
  useAnnouncement(shownHint);

  const shoot = useAction(async () => {
    haptics.selected();
    const uri = await camera.current?.takePhoto().catch((error: unknown) => {
      monitor.report('device', error);
      throw new UserError('The camera could not take the photo. Try again.');
    });
    if (uri) onPhoto(uri);
  });

  return (
    <Column grow gap="md" style={styles.viewfinder}>
      <View style={styles.picture}>
        <Camera
          ref={camera}
          style={StyleSheet.absoluteFill}
          isTorchOn={isTorchOn}
          onBarcode={onBarcode}
          onUnavailable={() => setHasFailed(true)}
        />
        <View style={[styles.hint, { backgroundColor: colors.surface }]}>
          <Text variant="label" centered>
            {shownHint}
          </Text>
        </View>
        {overlay}
      </View>

      {children}

      <Row style={styles.controls}>
        <Touchable
          label="Pick a photo"
          onPress={onLibrary}
          disabled={busy}
          style={[styles.round, styles.side, { backgroundColor: colors.sunken }]}
        >
          <ImagesIcon size={26} color={colors.text} />
        </Touchable>
        <Touchable
          label="Take photo"
          onPress={shoot.run}
          disabled={hasFailed || busy}
          aria-busy={busy}
          style={[styles.round, styles.shutter, { borderColor: colors.primary }]}
        >
          <View style={[styles.round, styles.release, { backgroundColor: colors.primary }]}>
            {(busy || shoot.isRunning) && <ActivityIndicator color={colors.onPrimary} />}
          </View>
        </Touchable>
        <Touchable
          label="Torch"
          role="switch"
          aria-checked={isTorchOn}
          onPress={() => setIsTorchOn(!isTorchOn)}
          disabled={hasFailed}
          style={[styles.round, styles.side, { backgroundColor: isTorchOn ? colors.primary : colors.sunken }]}
        >
          <FlashlightIcon
            size={26}
            color={isTorchOn ? colors.onPrimary : colors.text}
            weight={isTorchOn ? 'fill' : 'regular'}
          />
        </Touchable>
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  viewfinder: { paddingHorizontal: SPACE.md, paddingBottom: SPACE.sm },
  picture: {
    flex: 1,
    justifyContent: 'space-between',
    padding: SPACE.sm,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
    backgroundColor: DARK.sunken,
  },
  hint: { alignSelf: 'center', paddingHorizontal: SPACE.md, paddingVertical: 6, borderRadius: RADIUS.field },
  controls: { justifyContent: 'space-evenly' },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
  side: { width: 56, height: 56 },
  shutter: { width: 76, height: 76, borderWidth: 3 },
  release: { width: 62, height: 62 },
});
