import { bookSchema, type Member } from '@journal/domain/documents';
import { cleanText } from '@journal/domain/text';
import { PlusCircleIcon } from 'phosphor-react-native/src/icons/PlusCircle';
import type { ReactNode } from 'react';
import { useStore } from '../../../journal/journal.ts';
import { useJournalQuery } from '../../../journal/queries.ts';
import type { BookSummary } from '../../../store/shelf.ts';
import { FieldError } from '../../../ui/form/field.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { addTitle, isTitleOnShelf } from '../data/chosen-books.ts';

type Props = { member: Member; typed: string; onAdded: (book: BookSummary) => void };

/** Offers what was typed into the search box as a new book. */
export function NewTitleOffer({ member, typed, onAdded }: Props): ReactNode {
  const store = useStore();
  const title = cleanText(typed);
  const isOnShelf = useJournalQuery(['title-on-shelf', member.id, title], (db) => isTitleOnShelf(db, member.id, title));
  const add = useAction(async () => onAdded(await store.write((writer) => addTitle(writer, member.id, title))));
  if (title === '' || isOnShelf !== false) return null;

  const problem = bookSchema.shape.title.safeParse(title).error?.issues[0];
  if (problem) return <FieldError error={problem.message} />;

  return (
    <ListCard>
      <ListRow
        icon={PlusCircleIcon}
        title={`Add “${title}”`}
        detail={`New on ${member.name}’s shelf`}
        onPress={add.run}
      />
    </ListCard>
  );
}
