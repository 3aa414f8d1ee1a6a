import { Redirect, useLocalSearchParams, useRouter } from 'expo-router';
import { KeyboardIcon } from 'phosphor-react-native/src/icons/Keyboard';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSetting } from '../../../journal/queries.ts';
import { usePermission } from '../../../ports/use-permission.ts';
import { SCANNED_BOOKS, type ScannedBook } from '../../../store/scanned-books.ts';
import { Button } from '../../../ui/button.tsx';
import { ScriptSwitch } from '../../../ui/camera/script-switch.tsx';
import { usePhotoLibrary } from '../../../ui/camera/use-photo-library.ts';
import { Viewfinder } from '../../../ui/camera/viewfinder.tsx';
import { Card } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { RADIUS, SPACE } from '../../../ui/theme.ts';
import { useAnnouncement } from '../../../ui/use-announcement.ts';
import { needsTitle, ScannedRow } from '../scanned-row.tsx';
import { useScanner } from './use-scanner.ts';

/** One camera for covers and for barcodes. */
export function ScanScreen(): ReactNode {
  const { typedIsbn } = useLocalSearchParams<{ typedIsbn?: string }>();
  const permission = usePermission('camera');
  if (permission === 'denied') return <Redirect href="/book-form?cameraDenied=1" />;

  return (
    <Screen title="Scan books" body="list" footer={<ListButtons />}>
      {permission === 'granted' && <Scanner key={typedIsbn} typedIsbn={typedIsbn} />}
    </Screen>
  );
}

function Scanner({ typedIsbn }: { typedIsbn?: string }): ReactNode {
  const { hint, latest, putLatestAside, readBarcode, readPhoto } = useScanner(typedIsbn);
  const openLibrary = usePhotoLibrary('scan', readPhoto.run);

  return (
    <Viewfinder
      hint={hint}
      busy={readPhoto.isRunning}
      onPhoto={readPhoto.run}
      onLibrary={openLibrary}
      onBarcode={(digits) => void readBarcode(digits)}
      overlay={latest && <LatestBook book={latest} onSkip={putLatestAside} />}
    >
      <ScriptSwitch />
    </Viewfinder>
  );
}

function LatestBook({ book, onSkip }: { book: ScannedBook; onSkip: () => void }): ReactNode {
  useAnnouncement(book.title ?? undefined);

  return (
    <Card style={styles.latest}>
      <ScannedRow book={book}>{needsTitle(book) && <Button kind="quiet" label="Later" onPress={onSkip} />}</ScannedRow>
    </Card>
  );
}

function ListButtons(): ReactNode {
  const router = useRouter();
  const count = useSetting(SCANNED_BOOKS)?.length ?? 0;

  return (
    <Row gap="sm">
      <Button
        grow
        kind="secondary"
        label="Type ISBN"
        largeTextIcon={count > 0 ? KeyboardIcon : undefined}
        onPress={() => router.navigate('/isbn')}
      />
      {count > 0 && <Button grow label={`Review ${count}`} onPress={() => router.navigate('/scanned')} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  latest: { padding: 0, paddingStart: SPACE.md, paddingEnd: SPACE.xs, borderRadius: RADIUS.field },
});
