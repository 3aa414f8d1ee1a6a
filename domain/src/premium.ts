import type { Family } from './api/families.ts';

export const FREE_MEMBER_LIMIT = 2;

/** Premium has each of these first. On its date (midnight UTC) it opens to everyone. */
export const EARLY_ACCESS = [{ feature: 'listening-to-reading', opensOn: '2027-07-01' }] as const;

export type PremiumFeature =
  'more-members' | 'advanced-stats' | 'custom-backgrounds' | (typeof EARLY_ACCESS)[number]['feature'];

type Tier = Pick<Family, 'memberTier' | 'premiumExpiresAt'>;

/** The last tier that the server told holds until it expires. */
export function isPremium(tier: Tier, nowMs: number): boolean {
  return tier.memberTier === 'premium' && tier.premiumExpiresAt !== null && nowMs < Date.parse(tier.premiumExpiresAt);
}

export function tierAllows(tier: Tier, feature: PremiumFeature, nowMs: number): boolean {
  const isOpenToAll = EARLY_ACCESS.some((early) => early.feature === feature && nowMs >= Date.parse(early.opensOn));
  return isOpenToAll || isPremium(tier, nowMs);
}

export function canAddMember(tier: Tier, memberCount: number, nowMs: number): boolean {
  return memberCount < FREE_MEMBER_LIMIT || tierAllows(tier, 'more-members', nowMs);
}
