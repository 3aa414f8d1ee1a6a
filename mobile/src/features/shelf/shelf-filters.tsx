import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { Column } from '../../ui/layout.tsx';
import { SearchBox } from '../../ui/search-box.tsx';
import { SPACE } from '../../ui/theme.ts';
import { STATUS_CHOICES } from './status-choices.ts';
import type { Filter } from './use-shelf.ts';

const CHOICES = [{ value: 'all', label: 'All' } as const, ...STATUS_CHOICES];

export function ShelfFilters({ filter, onChange }: { filter: Filter; onChange: (filter: Filter) => void }): ReactNode {
  return (
    <Column gap="md" style={styles.filters}>
      <SearchBox
        label="Search the shelf"
        value={filter.search}
        onChange={(search) => onChange({ ...filter, search })}
      />
      <ChipTrack
        choices={CHOICES}
        chosen={filter.status ?? 'all'}
        onChoose={(choice) => onChange({ ...filter, status: choice === 'all' ? undefined : choice })}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.xs, paddingBottom: SPACE.gutter },
});
