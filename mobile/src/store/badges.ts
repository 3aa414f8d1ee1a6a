import { BADGES, type BadgeCode } from '@journal/domain/badges';
import { badgeId } from '@journal/domain/documents';
import { findDocuments } from './documents.ts';
import type { Database } from './tables.ts';

export type EarnedBadge = { code: BadgeCode; earnedAt: string };

/** In the order of BADGES. One that only a newer app knows is left out. */
export async function listEarnedBadges(db: Database, memberId: string): Promise<EarnedBadge[]> {
  const ids = BADGES.map(({ code }) => badgeId(memberId, code));
  const badges = await findDocuments(db, 'badge', ids);

  return BADGES.flatMap(({ code }) => {
    const badge = badges.find((each) => each.code === code);
    return badge ? { code, earnedAt: badge.earnedAt } : [];
  });
}
