import type { BookToShelve } from '@journal/domain/book-details';
import type { RowReport } from '@journal/domain/book-list/read-book-list';
import { plural } from '@journal/domain/text';
import { FlashList } from '@shopify/flash-list';
import { compact } from 'es-toolkit/array';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useActiveMember } from '../../journal/members.ts';
import { BookCover } from '../../ui/book-cover.tsx';
import { Card } from '../../ui/card.tsx';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { Figure } from '../../ui/figure.tsx';
import { STATUS_LABELS } from '../../ui/labels.ts';
import { Column, Row } from '../../ui/layout.tsx';
import { LIST_PROPS } from '../../ui/screen.tsx';
import { Spread } from '../../ui/spread.tsx';
import { Text } from '../../ui/text.tsx';
import { SPACE } from '../../ui/theme.ts';
import { useAnnouncement } from '../../ui/use-announcement.ts';
import type { ImportPreview } from './import-books.ts';

const GROUPS = [
  { value: 'fresh', label: 'New' },
  { value: 'alreadyThere', label: 'Already there' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'changed', label: 'Adjusted' },
] as const;

export function PreviewList({ preview }: { preview: ImportPreview }): ReactNode {
  const groups = GROUPS.filter(({ value }) => preview[value].length > 0);
  const [shown, setShown] = useState(groups[0]?.value ?? 'fresh');

  const header = (
    <Column gap="lg" style={styles.header}>
      <Summary {...preview} />
      {groups.length > 1 && <ChipTrack choices={groups} chosen={shown} onChoose={setShown} />}
    </Column>
  );

  return (
    <FlashList<BookToShelve | RowReport>
      {...LIST_PROPS}
      data={preview[shown]}
      ListHeaderComponent={header}
      renderItem={({ item }) => ('reason' in item ? <ReportRow {...item} /> : <BookRow book={item} />)}
    />
  );
}

function Summary({ fresh, alreadyThere, skipped, changed }: ImportPreview): ReactNode {
  const { name } = useActiveMember();
  const count = (list: unknown[]): string => list.length.toLocaleString('en');
  const rows = plural(fresh.length + alreadyThere.length + skipped.length, 'row');
  const title = `${fresh.length > 0 ? plural(fresh.length, 'new book') : 'Nothing new'} for ${name}`;
  useAnnouncement(title);

  return (
    <>
      <Column>
        <Text variant="heading" role="heading">
          {title}
        </Text>
        <Text tone="muted">
          The file has {rows}.
          {changed.length > 0 && ` ${plural(changed.length, 'book was', 'books were')} adjusted to fit.`}
        </Text>
      </Column>
      <Card>
        <Spread>
          <Figure label="New" value={count(fresh)} />
          <Figure label="Already there" value={count(alreadyThere)} />
          <Figure label="Skipped" value={count(skipped)} />
        </Spread>
        <Text variant="caption" tone="muted">
          Ratings, reviews and dates are left behind, so an import adds no minutes, streak or badge.
        </Text>
      </Card>
    </>
  );
}

function BookRow({ book }: { book: BookToShelve }): ReactNode {
  return (
    <Row accessible gap="md" style={styles.row}>
      <BookCover book={book} width={40} />
      <Column grow>
        <Text variant="strong" numberOfLines={2}>
          {book.title}
        </Text>
        <Text variant="caption" tone="muted">
          {compact([book.author, STATUS_LABELS[book.status]]).join(' · ')}
        </Text>
      </Column>
    </Row>
  );
}

function ReportRow({ row, title, reason }: RowReport): ReactNode {
  return (
    <Column accessible style={styles.row}>
      <Text variant="strong" numberOfLines={2}>
        {compact([`Row ${row}`, title]).join(' · ')}
      </Text>
      <Text variant="caption" tone="muted">
        {reason}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: SPACE.sm, paddingBottom: SPACE.md },
  row: { paddingVertical: 6 },
});
