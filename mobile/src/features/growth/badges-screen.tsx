import { BADGES } from '@journal/domain/badges';
import type { ReactNode } from 'react';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { Card } from '../../ui/card.tsx';
import { Screen } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { readBadgeCollection } from './badge-collection.ts';
import { EarnedBadges } from './earned-badges.tsx';
import { MemberHeading } from './member-heading.tsx';
import { UnearnedBadgeRow } from './unearned-badge-row.tsx';

export function BadgesScreen(): ReactNode {
  const member = useRouteMember();
  const today = useToday();
  const collection = useJournalQuery(['badge-collection', member.id, today], (db) =>
    readBadgeCollection(db, member.id, today),
  );
  if (!collection) return <Screen title="Badges" />;

  const { earned, unearned } = collection;
  const detail =
    earned.length > 0
      ? `${earned.length} of ${BADGES.length} earned. Tap one to share it.`
      : 'Read three days in a row, or save an excerpt, to earn the first.';

  return (
    <Screen title="Badges">
      <MemberHeading member={member} detail={detail} />
      {earned.length > 0 && <EarnedBadges memberId={member.id} badges={earned} />}
      {unearned.length > 0 && (
        <Section title="Still to come">
          <Card>
            {unearned.map((badge) => (
              <UnearnedBadgeRow key={badge.code} badge={badge} />
            ))}
          </Card>
        </Section>
      )}
    </Screen>
  );
}
