import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { useJournal } from '../../../journal/journal.ts';
import { useOutboxQuery } from '../../../journal/queries.ts';
import { Button } from '../../../ui/button.tsx';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { LIST_PROPS, Screen } from '../../../ui/screen.tsx';
import { Text } from '../../../ui/text.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { MeGate } from '../me-gate.tsx';
import { RefusalCard } from './refusal-card.tsx';
import { listRefusedChanges, retry } from './refused-changes.ts';

const TITLE = 'Refused changes';

export function RefusalsScreen(): ReactNode {
  return (
    <MeGate title={TITLE}>
      <Refusals />
    </MeGate>
  );
}

function Refusals(): ReactNode {
  const journal = useJournal();
  const changes = useOutboxQuery(['refused'], listRefusedChanges);
  const sendAgain = useAction(() => retry(journal, changes ?? []));

  if (changes?.length === 0) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          art="moon"
          title="Nothing to fix"
          message="If the server refuses a change, it waits for you here."
        />
      </Screen>
    );
  }
  return (
    <Screen title={TITLE} body="list" footer={<Button kind="secondary" label="Send again" onPress={sendAgain.run} />}>
      <FlashList
        {...LIST_PROPS}
        data={changes}
        keyExtractor={({ document, photoKey }) => photoKey ?? document.id}
        renderItem={({ item }) => <RefusalCard change={item} />}
        ListHeaderComponent={<Text tone="muted">These are only on this phone, until you fix or discard them.</Text>}
      />
    </Screen>
  );
}
