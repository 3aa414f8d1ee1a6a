import { SHELF_STATUSES, type Member, type ReadingMode, type ShelfStatus } from '@journal/domain/documents';

export const UNKNOWN_BOOK = 'Unknown book';

export const STATUS_LABELS: Record<ShelfStatus, string> = {
  reading: 'Reading',
  want: 'Want',
  finished: 'Finished',
  paused: 'Paused',
};

export const STATUS_CHOICES = SHELF_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));

export const MODE_LABELS: Record<ReadingMode, string> = {
  'read-to': 'Read to',
  together: 'Read together',
  'read-back': 'Read back',
  alone: 'Read alone',
};

export const ROLE_LABELS: Record<Member['role'], string> = { child: 'Child', parent: 'Parent' };
