import type { ShelfStatus } from '@journal/domain/documents';
import { useState } from 'react';
import { FIRST_SHELF_PAGE_SIZE, listShelf, type ShelfBook } from '../store/shelf.ts';
import { useJournalQuery } from './queries.ts';
import { useGrowingLimit } from './use-growing-limit.ts';

export type Filter = { search: string; status?: ShelfStatus };

type Shelf = { books?: ShelfBook[]; filter: Filter; changeFilter: (filter: Filter) => void; showMore: () => void };

/** As much of a member's shelf as a list has scrolled to. */
export function useShelf(memberId: string): Shelf {
  const [filter, setFilter] = useState<Filter>({ search: '' });
  const { limit, growIfFilled, reset } = useGrowingLimit(FIRST_SHELF_PAGE_SIZE);
  const books = useJournalQuery(['shelf', memberId, filter, limit], (db) =>
    listShelf(db, memberId, { ...filter, limit }),
  );

  function changeFilter(next: Filter): void {
    setFilter(next);
    reset();
  }

  return { books, filter, changeFilter, showMore: () => growIfFilled(books?.length) };
}
