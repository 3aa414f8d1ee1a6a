import type { ShelfStatus } from '@journal/domain/documents';
import { useState } from 'react';
import { useJournalQuery } from '../../journal/queries.ts';
import { FIRST_SHELF_PAGE_SIZE, readShelf, type Shelf } from './data/read-shelf.ts';

export type Filter = { search: string; status?: ShelfStatus };

export type ShelfControls = { filter: Filter; changeFilter: (filter: Filter) => void; showMore: () => void };

export function useShelf(memberId: string): ShelfControls & { shelf: Shelf | undefined } {
  const [filter, setFilter] = useState<Filter>({ search: '' });
  const [limit, setLimit] = useState(FIRST_SHELF_PAGE_SIZE);
  const shelf = useJournalQuery(['shelf', memberId, filter, limit], (db) =>
    readShelf(db, memberId, { ...filter, limit }),
  );

  function changeFilter(next: Filter): void {
    setFilter(next);
    setLimit(FIRST_SHELF_PAGE_SIZE);
  }

  function showMore(): void {
    if (shelf?.books.length === limit) setLimit(limit * 2);
  }

  return { shelf, filter, changeFilter, showMore };
}
