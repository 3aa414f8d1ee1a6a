import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { TableIcon } from 'phosphor-react-native/src/icons/Table';
import type { ReactNode } from 'react';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { Points } from '../../../ui/points.tsx';
import { ProgressBar } from '../../../ui/progress-bar.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { MeGate } from '../me-gate.tsx';
import { useExport } from './use-export.ts';

const TITLE = 'Export';

/** The size is an estimate, so the bar never looks full before the file is here. */
const MOST_PROGRESS = 0.95;

const CONTENTS = [
  { icon: TableIcon, title: 'Spreadsheets', detail: 'Books, check-ins and excerpts, as CSV.' },
  { icon: ImageIcon, title: 'Photos', detail: 'Every cover, page and background.' },
  { icon: BooksIcon, title: 'The whole journal', detail: 'As JSON, for other programs to read.' },
];

export function ExportScreen(): ReactNode {
  return (
    <MeGate title={TITLE}>
      <Screen title={TITLE} footer={<ExportControls />}>
        <EmptyState art="welcome" title="It is all yours" message="Take everything with you, in one zip file." />
        <Card>
          <Points points={CONTENTS} />
        </Card>
      </Screen>
    </MeGate>
  );
}

function ExportControls(): ReactNode {
  const { stage, start, cancel, share } = useExport();

  switch (stage.name) {
    case 'idle':
      return <Button label="Export everything" icon={ExportIcon} onPress={start} />;
    case 'syncing':
      return <Progress words="Syncing first…" progress={0} onCancel={cancel} />;
    case 'downloading':
      return (
        <Progress
          words={`Downloading… ${(stage.receivedBytes / 1_000_000).toFixed(1)} MB`}
          progress={Math.min(MOST_PROGRESS, stage.receivedBytes / Math.max(1, stage.estimatedBytes))}
          onCancel={cancel}
        />
      );
    case 'ready':
      return <Button label="Share the file" icon={ExportIcon} onPress={() => share(stage.uri)} />;
  }
}

function Progress({ words, progress, onCancel }: { words: string; progress: number; onCancel: () => void }): ReactNode {
  return (
    <>
      <Text variant="strong" centered>
        {words}
      </Text>
      <ProgressBar label="Export" progress={progress} />
      <Button kind="quiet" label="Cancel" onPress={onCancel} />
    </>
  );
}
