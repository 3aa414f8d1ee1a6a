import type { Member, ShelfStatus } from '@journal/domain/documents';
import { joinWithAnd } from '@journal/domain/text';
import { partition } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useActiveMember, useMembers } from '../../../journal/members.ts';
import { setShelfStatus } from '../../../store/shelf.ts';
import { ChipTrack } from '../../../ui/chip-track.tsx';
import { Chip } from '../../../ui/chip.tsx';
import { STATUS_CHOICES } from '../../../ui/labels.ts';
import { Column } from '../../../ui/layout.tsx';
import { Strip } from '../../../ui/strip.tsx';
import { Text } from '../../../ui/text.tsx';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { useAction } from '../../../ui/use-action.ts';
import type { BookDetail } from '../data/book-detail.ts';

export function StatusControl({ book }: Pick<BookDetail, 'book'>): ReactNode {
  const memberId = useActiveMember().id;
  const store = useStore();
  const change = useAction((status: ShelfStatus) =>
    store.write((writer) => setShelfStatus(writer, { memberId, bookId: book.id, status })),
  );

  return <ChipTrack choices={STATUS_CHOICES} chosen={book.status} onChoose={change.run} />;
}

export function OtherShelves({ book, holderIds }: Pick<BookDetail, 'book' | 'holderIds'>): ReactNode {
  const activeId = useActiveMember().id;
  const others = useMembers().filter(({ id }) => id !== activeId);
  const [holders, rest] = partition(others, ({ id }) => holderIds.includes(id));
  if (others.length === 0) return null;

  return (
    <Column gap="sm">
      {holders.length > 0 && (
        <Text variant="caption" tone="muted">
          Also on {joinWithAnd(holders.map(({ name }) => `${name}’s`))} {holders.length === 1 ? 'shelf' : 'shelves'}
        </Text>
      )}
      {rest.length > 0 && (
        <Strip>
          {rest.map((member) => (
            <AddToShelfChip key={member.id} member={member} bookId={book.id} />
          ))}
        </Strip>
      )}
    </Column>
  );
}

function AddToShelfChip({ member, bookId }: { member: Member; bookId: string }): ReactNode {
  const store = useStore();
  const showToast = useToast();

  const add = useAction(async () => {
    await store.write((writer) => setShelfStatus(writer, { memberId: member.id, bookId, status: 'want' }));
    showToast({ title: `Added to ${member.name}’s shelf` });
  });

  return <Chip role="button" label={`Add to ${member.name}’s shelf`} onPress={add.run} />;
}
