import type { Icon } from 'phosphor-react-native';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { useState, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { NO_TEXT_FOUND } from '../../../journal/recognition.ts';
import { CameraSheet } from '../../../ui/camera/camera-sheet.tsx';
import { ScriptSwitch } from '../../../ui/camera/script-switch.tsx';
import { usePhotoLibrary } from '../../../ui/camera/use-photo-library.ts';
import { Field, useFormField } from '../../../ui/form/field.tsx';
import { Column, EQUAL_SHARE, Row } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { Text } from '../../../ui/text.tsx';
import { RADIUS, SPACE, useColors } from '../../../ui/theme.ts';
import { Touchable } from '../../../ui/touchable.tsx';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { PageThumbnail, THUMBNAIL } from './page-thumbnail.tsx';
import { TrimButton } from './trim-button.tsx';
import { usePageReader } from './use-page-reader.ts';

const READING = 'Reading the page…';

/** The field "photoKey": the ways to get a page's photo, whose words then go to the field "text". */
export function PagePhotoField(): ReactNode {
  const { value: photoKey, setValue } = useFormField<string | null>('photoKey');
  const { foundText, isReading, readPhoto, readAgain } = usePageReader();
  const openLibrary = usePhotoLibrary('excerpt', readPhoto);
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  return (
    <Column gap="md">
      {isReading ? (
        <Reading />
      ) : (
        <Row stacks gap="sm" style={styles.sources}>
          {photoKey && <PageThumbnail photoKey={photoKey} onChange={setValue} />}
          <Source label="Scan a page" icon={CameraIcon} onPress={() => setIsCameraOpen(true)} />
          <Source label="Pick a photo" icon={ImagesIcon} onPress={openLibrary} />
        </Row>
      )}

      {photoKey && foundText !== undefined && (
        <Field label="Wrong letters? Read it as">
          <ScriptSwitch onSwitched={readAgain} />
        </Field>
      )}
      {photoKey && foundText === '' && !isReading && <Notice tone="warning">{NO_TEXT_FOUND}</Notice>}
      {Boolean(foundText) && <TrimButton />}

      {isCameraOpen && (
        <CameraSheet title="Page photo" onPhoto={readPhoto} onClose={() => setIsCameraOpen(false)}>
          <ScriptSwitch />
        </CameraSheet>
      )}
    </Column>
  );
}

function Source({ label, icon: Glyph, onPress }: { label: string; icon: Icon; onPress: () => void }): ReactNode {
  const colors = useColors();

  return (
    <Touchable label={label} onPress={onPress} style={[styles.tile, EQUAL_SHARE, { backgroundColor: colors.sunken }]}>
      <Glyph size={28} color={colors.primary} />
      <Text variant="label" centered>
        {label}
      </Text>
    </Touchable>
  );
}

function Reading(): ReactNode {
  const colors = useColors();
  useAnnouncement(READING);

  return (
    <Column style={[styles.tile, { backgroundColor: colors.sunken }]}>
      <ActivityIndicator color={colors.primary} />
      <Text variant="label">{READING}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  sources: { alignItems: 'stretch' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    minHeight: THUMBNAIL.height,
    padding: SPACE.xs,
    borderRadius: RADIUS.field,
  },
});
