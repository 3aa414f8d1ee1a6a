import { useRouter } from 'expo-router';
import { use, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useJournal } from '../../../journal/journal.ts';
import { ActiveMemberContext } from '../../../journal/members.ts';
import { useConfirmDelete } from '../../../journal/parent-lock.ts';
import { Button } from '../../../ui/button.tsx';
import { Card } from '../../../ui/card.tsx';
import { Row } from '../../../ui/layout.tsx';
import { Text } from '../../../ui/text.tsx';
import { SPACE } from '../../../ui/theme.ts';
import { useAction } from '../../../ui/use-action.ts';
import { describeDocument } from './describe-document.ts';
import { discard, type RefusedChange } from './refused-changes.ts';

export function RefusalCard({ change }: { change: RefusedChange }): ReactNode {
  const router = useRouter();
  const journal = useJournal();
  const confirmDelete = useConfirmDelete();
  const { name, form } = describeDocument(change.document);
  // Every form but the member's own needs an active member.
  const canOpenForm = use(ActiveMemberContext) !== undefined || change.document.type === 'member';

  const askAndDiscard = useAction(async () => {
    const answer = await confirmDelete({
      title: change.photoKey ? 'Discard this photo?' : 'Discard this change?',
      message: whatDiscardingDoes(change),
      choices: [{ value: 'discard', label: 'Discard', destructive: true }],
    });
    if (answer) await discard(journal, change);
  });

  return (
    <Card style={styles.card}>
      <Text variant="strong" numberOfLines={3}>
        {change.photoKey ? `Photo · ${name}` : name}
      </Text>
      <Text variant="caption" tone="accent">
        {change.reason}
      </Text>
      <Row wrap style={styles.actions}>
        <Button kind="danger" label="Discard" onPress={askAndDiscard.run} />
        {form && canOpenForm && <Button kind="quiet" label="Fix" onPress={() => router.navigate(form)} />}
      </Row>
    </Card>
  );
}

function whatDiscardingDoes({ photoKey, isOnServer }: RefusedChange): string {
  if (photoKey) return 'Only the photo goes.';
  return isOnServer ? 'It goes back to how it was last synced.' : 'It was never synced, so it is gone for good.';
}

const styles = StyleSheet.create({
  card: { gap: SPACE.xs, marginTop: SPACE.md, paddingBottom: SPACE.xs },
  actions: { justifyContent: 'flex-end', marginEnd: -SPACE.sm },
});
