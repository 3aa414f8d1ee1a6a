import type { ShelfStatus } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { Filter } from '../../journal/use-shelf.ts';
import { ChipTrack } from '../../ui/chip-track.tsx';
import { Chip, Strip } from '../../ui/chip.tsx';
import { Column } from '../../ui/layout.tsx';
import { SearchBox } from '../../ui/search-box.tsx';
import { SPACE } from '../../ui/theme.ts';
import { STATUS_CHOICES } from './status-choices.ts';

type Choice = ShelfStatus | 'all';

const CHOICES = [{ value: 'all', label: 'All' } as const, ...STATUS_CHOICES];
const NARROWEST_FOR_TRACK = 350;

export function ShelfFilters({ filter, onChange }: { filter: Filter; onChange: (filter: Filter) => void }): ReactNode {
  const { search, status } = filter;

  return (
    <Column gap="md" style={styles.filters}>
      <SearchBox label="Search the shelf" value={search} onChange={(typed) => onChange({ search: typed, status })} />
      <StatusFilter
        chosen={status ?? 'all'}
        onChoose={(choice) => onChange({ search, status: choice === 'all' ? undefined : choice })}
      />
    </Column>
  );
}

/** Where the five do not fit on a line, they scroll sideways and leave the height to the books. */
function StatusFilter({ chosen, onChoose }: { chosen: Choice; onChoose: (choice: Choice) => void }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  if (width / fontScale >= NARROWEST_FOR_TRACK)
    return <ChipTrack choices={CHOICES} chosen={chosen} onChoose={onChoose} />;

  return (
    <Strip>
      {CHOICES.map(({ value, label }) => (
        <Chip key={value} label={label} selected={value === chosen} onPress={() => onChoose(value)} />
      ))}
    </Strip>
  );
}

const styles = StyleSheet.create({
  filters: { paddingTop: SPACE.xs, paddingBottom: SPACE.gutter },
});
