import { plural } from '@journal/domain/text';
import { useRouter } from 'expo-router';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';
import { useActiveMember } from '../../journal/members.ts';
import { Button } from '../../ui/button.tsx';
import { Card } from '../../ui/card.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Points, type Point } from '../../ui/points.tsx';
import { Screen } from '../../ui/screen.tsx';
import type { Action } from '../../ui/use-action.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import { ImportButton } from './import-button.tsx';
import { PreviewList } from './preview-list.tsx';
import { useImport } from './use-import.ts';

const TITLE = 'Import books';

const SOURCES: Point[] = [
  { icon: BooksIcon, title: 'From another app', detail: 'An export of Goodreads, StoryGraph, LibraryThing or Libby.' },
  { icon: TableIcon, title: 'From a spreadsheet', detail: 'Saved as CSV. A column named Title is all that it needs.' },
];

export function ImportScreen(): ReactNode {
  const { step, chooseFile, startOver, finish } = useImport();
  if (step.name === 'choose') return <ChooseStep problem={step.problem} chooseFile={chooseFile} />;
  if (step.name === 'done') return <DoneStep addedCount={step.addedCount} />;

  return (
    <Screen
      title={TITLE}
      body="list"
      footer={<ImportButton books={step.preview.fresh} onDone={finish} onStartOver={startOver} />}
    >
      <PreviewList preview={step.preview} />
    </Screen>
  );
}

function ChooseStep({ problem, chooseFile }: { problem: string | undefined; chooseFile: Action }): ReactNode {
  const { name } = useActiveMember();

  return (
    <Screen
      title={TITLE}
      footer={<Button label="Choose a file" onPress={chooseFile.run} busy={chooseFile.isRunning} />}
    >
      {problem !== undefined && <Notice tone="danger">{problem}</Notice>}
      <EmptyState
        art="shelf"
        title="Bring a whole list in"
        message={`You will see what it holds before anything goes on ${name}’s shelf.`}
      />
      <Card>
        <Points points={SOURCES} />
      </Card>
    </Screen>
  );
}

function DoneStep({ addedCount }: { addedCount: number }): ReactNode {
  const { name } = useActiveMember();
  const router = useRouter();
  const result = `${plural(addedCount, 'book')} added`;
  useAnnouncement(result);

  return (
    <Screen title={TITLE} footer={<Button label="See the shelf" onPress={() => router.back()} />}>
      <EmptyState art="welcome" title={result} message={`${name}’s shelf is ready for the next story.`} />
    </Screen>
  );
}
