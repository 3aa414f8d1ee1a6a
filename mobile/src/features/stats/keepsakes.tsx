import type { Member } from '@journal/domain/documents';
import type { Period } from '@journal/domain/stats/periods';
import { isReportOpen, reportYears, yearOf } from '@journal/domain/stats/years';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { SchoolLogLink } from '../../ui/school-log-link.tsx';
import { Text } from '../../ui/text.tsx';

/** The ways to what is kept and sent: the Annual Report, and a child's school log. */
export function Keepsakes({ member, history }: { member: Member; history: Period }): ReactNode {
  const router = useRouter();
  const memberId = member.id;
  const thisYear = yearOf(history.to);

  return (
    <>
      <Card>
        <Row gap="md" stacks>
          <LevelArt level="Forest" size={72} />
          <Column grow>
            <Text variant="subheading" role="heading">
              Your year in books
            </Text>
            <Text variant="caption" tone="muted">
              {isReportOpen(thisYear, history.to)
                ? `The ${thisYear} report is ready.`
                : `${thisYear} opens on 1\u00A0December.`}
            </Text>
          </Column>
        </Row>
        <Row wrap gap="sm">
          {reportYears(history.from, history.to).map((year) => (
            <Chip
              key={year}
              role="button"
              label={`${year}`}
              spokenLabel={`Annual Report ${year}`}
              onPress={() => router.navigate({ pathname: '/report', params: { memberId, year } })}
            />
          ))}
        </Row>
      </Card>
      {member.role === 'child' && <SchoolLogLink memberId={memberId} />}
    </>
  );
}
