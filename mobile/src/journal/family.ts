import type { Family } from '@journal/domain/api/families';
import { canAddMember, tierAllows, type PremiumFeature } from '@journal/domain/premium';
import { useRouter } from 'expo-router';
import { useServices } from '../services.ts';
import { FAMILY } from '../store/replica-state.ts';
import { useInFamily } from './journal.ts';
import { useMembers } from './members.ts';
import { useSetting } from './queries.ts';

/** The family as the server last told it: its owner and its tier. */
export function useFamily(): Family {
  const atSignIn = useInFamily().family;
  return useSetting(FAMILY) ?? atSignIn;
}

export function useTierAllows(feature: PremiumFeature): boolean {
  const { clock } = useServices();
  return tierAllows(useFamily(), feature, clock.nowMs());
}

/** Opens the member form, or the Paywall for a free family that is full. */
export function useAddMember(): () => void {
  const { clock } = useServices();
  const router = useRouter();
  const family = useFamily();
  const members = useMembers();

  return () => router.navigate(canAddMember(family, members.length, clock.nowMs()) ? '/member' : '/paywall');
}
