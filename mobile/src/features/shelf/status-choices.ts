import { SHELF_STATUSES } from '@journal/domain/documents';
import { STATUS_LABELS } from '../../ui/format.ts';

export const STATUS_CHOICES = SHELF_STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }));
