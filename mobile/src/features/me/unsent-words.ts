import { plural } from '@journal/domain/text';

export function describeUnsent(count: number): string {
  return `${plural(count, 'change has', 'changes have')} not been synced.`;
}
