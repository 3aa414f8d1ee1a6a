import type { RestoreSummary } from '@journal/domain/api/backups';
import { plural } from '@journal/domain/text';
import type { Icon } from 'phosphor-react-native';
import { BooksIcon } from 'phosphor-react-native/src/icons/Books';
import { CalendarCheckIcon } from 'phosphor-react-native/src/icons/CalendarCheck';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { MedalIcon } from 'phosphor-react-native/src/icons/Medal';
import { QuotesIcon } from 'phosphor-react-native/src/icons/Quotes';
import { SmileyIcon } from 'phosphor-react-native/src/icons/Smiley';
import type { ReactNode } from 'react';
import { EmptyState } from '../../../ui/empty-state.tsx';
import { ListCard, ListRow } from '../../../ui/list-row.tsx';
import { Section } from '../../../ui/section.tsx';
import { Text } from '../../../ui/text.tsx';

const KINDS = [
  { kind: 'members', name: 'member', icon: SmileyIcon },
  { kind: 'books', name: 'book', icon: BooksIcon },
  { kind: 'checkIns', name: 'check-in', icon: ClockIcon },
  { kind: 'excerpts', name: 'excerpt', icon: QuotesIcon },
  { kind: 'plans', name: 'plan', icon: CalendarCheckIcon },
  { kind: 'others', name: 'other item', icon: MedalIcon },
] as const;

/** Its title reads "12 check-ins". */
type Count = { title: string; icon: Icon };

export function countsIn(summary: RestoreSummary): Count[] {
  const present = KINDS.filter(({ kind }) => summary[kind] > 0);
  return present.map(({ kind, name, icon }) => ({ title: plural(summary[kind], name), icon }));
}

export function RestorePreview({ counts }: { counts: Count[] }): ReactNode {
  if (counts.length === 0) {
    return (
      <EmptyState art="welcome" title="Nothing is missing" message="Your journal has all that this backup holds." />
    );
  }
  return (
    <>
      <Section title="This backup brings back">
        <ListCard>
          {counts.map((count) => (
            <ListRow key={count.title} {...count} />
          ))}
        </ListCard>
      </Section>
      <Text tone="muted">They return on every phone. All that you have added or changed since stays as it is.</Text>
    </>
  );
}
