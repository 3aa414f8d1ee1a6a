import type { BookValues } from '@journal/domain/book-form';
import { Image } from 'expo-image';
import { useFormikContext } from 'formik';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../services.ts';
import { BookCover, COVER_RATIO } from '../../../ui/book-cover.tsx';
import { Button } from '../../../ui/button.tsx';
import { CameraSheet } from '../../../ui/camera/camera-sheet.tsx';
import { Column, Row } from '../../../ui/layout.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/use-action.ts';
import { OnPlank } from '../plank.tsx';

const COVER_WIDTH = 96;

export function CoverField(): ReactNode {
  const { photoPicker } = useServices();
  const { values, setValues } = useFormikContext<BookValues>();
  const { title, coverImageKey, newCoverUri } = values;
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function replaceWith(uri: string | null): void {
    void setValues((current) => ({ ...current, coverImageKey: null, newCoverUri: uri }));
  }

  const pick = useAction(async () => {
    const uri = await photoPicker.pick();
    if (uri) replaceWith(uri);
  });

  return (
    <Row stacks style={styles.field}>
      <OnPlank>
        {newCoverUri ? (
          <Image
            accessible
            alt="New cover photo"
            source={newCoverUri}
            contentFit="contain"
            contentPosition="bottom"
            style={styles.photo}
          />
        ) : (
          <BookCover book={title || coverImageKey ? { title, coverImageKey } : null} width={COVER_WIDTH} />
        )}
      </OnPlank>
      <Column style={styles.buttons}>
        <Button kind="quiet" label="Take photo" icon={CameraIcon} onPress={() => setIsCameraOpen(true)} />
        <Button kind="quiet" label="Pick photo" icon={ImageIcon} onPress={pick.run} />
        {(newCoverUri ?? coverImageKey) && (
          <Button kind="danger" label="No photo" icon={TrashIcon} onPress={() => replaceWith(null)} />
        )}
      </Column>
      {isCameraOpen && (
        <CameraSheet title="Photograph the cover" onPhoto={replaceWith} onClose={() => setIsCameraOpen(false)} />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  field: { alignItems: 'center', rowGap: SPACE.sm },
  photo: { width: COVER_WIDTH, height: COVER_WIDTH * COVER_RATIO },
  buttons: { flexShrink: 1, alignItems: 'flex-start' },
});
