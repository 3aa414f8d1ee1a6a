import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Filter } from '../../journal/use-shelf.ts';
import { ChipLine } from '../../ui/chip-track.tsx';
import { STATUS_CHOICES } from '../../ui/labels.ts';
import { Column } from '../../ui/layout.tsx';
import { SearchBox } from '../../ui/search-box.tsx';
import { SPACE } from '../../ui/theme.ts';

const CHOICES = [{ value: 'all', label: 'All' } as const, ...STATUS_CHOICES];

export function ShelfFilters({ filter, onChange }: { filter: Filter; onChange: (filter: Filter) => void }): ReactNode {
  const { search, status } = filter;

  return (
    <Column gap="md" style={styles.filters}>
      <SearchBox label="Search the shelf" value={search} onChange={(typed) => onChange({ search: typed, status })} />
      <ChipLine
        leastWidth={350}
        choices={CHOICES}
        chosen={status ?? 'all'}
        onChoose={(choice) => onChange({ search, status: choice === 'all' ? undefined : choice })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.xs, paddingBottom: SPACE.gutter },
});
