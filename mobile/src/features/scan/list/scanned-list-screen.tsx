import { plural } from '@journal/domain/text';
import { FlashList } from '@shopify/flash-list';
import { useRouter } from 'expo-router';
import { CameraIcon } from 'phosphor-react-native/src/icons/Camera';
import { MinusCircleIcon } from 'phosphor-react-native/src/icons/MinusCircle';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveMember, useMembers } from '../../../journal/members.ts';
import type { ScannedBook } from '../../../store/scanned-books.ts';
import { Button, IconButton } from '../../../ui/button.tsx';
import { CameraSheet } from '../../../ui/camera/camera-sheet.tsx';
import { ScriptSwitch } from '../../../ui/camera/script-switch.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Column } from '../../../ui/layout.tsx';
import { Notice } from '../../../ui/notice.tsx';
import { LIST_PROPS, Screen } from '../../../ui/screen.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/use-action.ts';
import { needsTitle, ScannedRow } from '../scanned-row.tsx';
import { useFillFromCover } from '../use-cover-reading.ts';
import { DestinationFields, type Destination } from './destination.tsx';
import { useScannedList } from './use-scanned-list.ts';

const TITLE = 'Scanned books';

export function ScannedListScreen(): ReactNode {
  const { books, shelve, remove, clear, lookUpAgain } = useScannedList();
  const { id: activeId } = useActiveMember();
  const [destination, setDestination] = useState<Destination>({ memberIds: [activeId], status: 'reading' });
  const members = useMembers().filter(({ id }) => destination.memberIds.includes(id));
  const [isbnToPhotograph, setIsbnToPhotograph] = useState<string>();
  const fillFromCover = useAction(useFillFromCover());

  if (!books) return <Screen title={TITLE} />;
  if (books.length === 0) return <NothingScanned />;

  const readyCount = books.filter(({ title }) => title).length;
  const addButton = (
    <Button
      label={readyCount > 0 ? `Add ${plural(readyCount, 'book')}` : 'Add books'}
      disabled={readyCount === 0 || members.length === 0}
      busy={shelve.isRunning || fillFromCover.isRunning}
      onPress={() => shelve.run(members, destination.status)}
    />
  );

  const header = (
    <Column gap="md" style={styles.header}>
      <DestinationFields destination={destination} onChange={setDestination} />
      {books.some(({ lookUp, title }) => lookUp === 'failed' && !title) && (
        <Notice action={{ label: 'Try again', onPress: lookUpAgain.run }}>
          The catalogue is out of reach. Books without a title wait here until it is back.
        </Notice>
      )}
    </Column>
  );

  function renderBook({ item: book }: { item: ScannedBook }): ReactElement {
    return (
      <ScannedRow book={book}>
        {needsTitle(book) && (
          <IconButton
            label={`Photograph the cover of ${book.isbn}`}
            icon={CameraIcon}
            disabled={fillFromCover.isRunning}
            onPress={() => setIsbnToPhotograph(book.isbn)}
          />
        )}
        <IconButton
          label={`Leave out ${book.title ?? book.isbn}`}
          icon={MinusCircleIcon}
          tone="muted"
          onPress={() => remove.run(book)}
        />
      </ScannedRow>
    );
  }

  return (
    <Screen
      title={TITLE}
      body="list"
      headerRight={<Button kind="quiet" label="Clear" onPress={clear.run} />}
      footer={addButton}
    >
      <FlashList
        {...LIST_PROPS}
        data={books}
        keyExtractor={({ isbn }) => isbn}
        ListHeaderComponent={header}
        renderItem={renderBook}
      />
      {isbnToPhotograph && (
        <CameraSheet
          title="Cover photo"
          purpose={`cover:${isbnToPhotograph}`}
          onPhoto={(uri) => fillFromCover.run(isbnToPhotograph, uri)}
          onClose={() => setIsbnToPhotograph(undefined)}
        >
          <ScriptSwitch />
        </CameraSheet>
      )}
    </Screen>
  );
}

function NothingScanned(): ReactNode {
  const router = useRouter();

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Scan books" icon={CameraIcon} onPress={() => router.dismissTo('/scan')} />}
    >
      <EmptyState
        art="camera"
        title="No books waiting"
        message="Show the camera one barcode after another, and they gather here."
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
});
