import type { BookValues } from '@journal/domain/book-form';
import { Image } from 'expo-image';
import { useFormikContext, type FormikHelpers } from 'formik';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { ImagesIcon } from 'phosphor-react-native/src/icons/Images';
import { TrashIcon } from 'phosphor-react-native/src/icons/Trash';
import { memo, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { BookCover, COVER_RATIO } from '../../../ui/book-cover.tsx';
import { Button } from '../../../ui/button.tsx';
import { CameraSheet } from '../../../ui/camera/camera-sheet.tsx';
import { usePhotoLibrary } from '../../../ui/camera/use-photo-library.ts';
import { Column, Row } from '../../../ui/layout.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { OnPlank } from '../../../ui/plank.tsx';

const COVER_WIDTH = 96;

export function CoverField({ bookId = 'new' }: { bookId: string | undefined }): ReactNode {
  const { values, setValues } = useFormikContext<BookValues>();
  const { title, coverImageKey, newCoverUri } = values;

  return <Cover {...{ bookId, title, coverImageKey, newCoverUri, setValues }} />;
}

type CoverProps = Pick<BookValues, 'title' | 'coverImageKey' | 'newCoverUri'> & {
  bookId: string;
  setValues: FormikHelpers<BookValues>['setValues'];
};

const Cover = memo(function Cover({ bookId, title, coverImageKey, newCoverUri, setValues }: CoverProps): ReactNode {
  const [isCameraOpen, setIsCameraOpen] = useState(false);

  function replaceWith(uri: string | null): void {
    void setValues((current) => ({ ...current, coverImageKey: null, newCoverUri: uri }));
  }

  const openLibrary = usePhotoLibrary(`cover:${bookId}`, replaceWith);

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
        <Button kind="quiet" label="Take a photo" icon={CameraIcon} onPress={() => setIsCameraOpen(true)} />
        <Button kind="quiet" label="Pick a photo" icon={ImagesIcon} onPress={openLibrary} />
        {(newCoverUri ?? coverImageKey) && (
          <Button kind="danger" label="Remove it" icon={TrashIcon} onPress={() => replaceWith(null)} />
        )}
      </Column>
      {isCameraOpen && <CameraSheet title="Cover photo" onPhoto={replaceWith} onClose={() => setIsCameraOpen(false)} />}
    </Row>
  );
});

const styles = StyleSheet.create({
  field: { alignItems: 'center', rowGap: SPACE.sm },
  photo: { width: COVER_WIDTH, height: COVER_WIDTH * COVER_RATIO },
  buttons: { flexShrink: 1, alignItems: 'flex-start' },
});
