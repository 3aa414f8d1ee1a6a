import { useFamily } from '../../journal/family.ts';
import { useAccount } from '../../journal/journal.ts';

export function useIsOwner(): boolean {
  return useFamily().ownerUserId === useAccount().id;
}
