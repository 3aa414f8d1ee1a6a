import { levelAfter } from '@journal/domain/levels';
import { plural } from '@journal/domain/text';

/** "12 hours to Tree", and "45 minutes to Tree" once it is near. At Forest, "120 hours of reading". */
export function describeWayToNextLevel(totalMin: number): string {
  const next = levelAfter(totalMin);
  if (!next) return `${plural(Math.floor(totalMin / 60), 'hour')} of reading`;

  const leftMin = next.fromMin - totalMin;
  const left = leftMin < 120 ? plural(leftMin, 'minute') : plural(Math.round(leftMin / 60), 'hour');
  return `${left} to ${next.name}`;
}
