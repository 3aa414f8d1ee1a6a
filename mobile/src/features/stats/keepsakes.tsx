import type { Member } from '@journal/domain/documents';
import type { Period } from '@journal/domain/stats/periods';
import { reportYears } from '@journal/domain/stats/years';
import { useRouter } from 'expo-router';
import { PrinterIcon } from 'phosphor-react-native/src/icons/Printer';
import type { ReactNode } from 'react';
import { LevelArt } from '../../ui/art/level-art.tsx';
import { Card } from '../../ui/card.tsx';
import { Chip } from '../../ui/chip.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { ListCard, ListRow } from '../../ui/list-row.tsx';
import { Text } from '../../ui/text.tsx';

/** The ways to what is kept and sent: the Annual Report, and a child's school log. */
export function Keepsakes({ member, history }: { member: Member; history: Period }): ReactNode {
  const router = useRouter();
  const memberId = member.id;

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
              Choose a year to open its Annual Report.
            </Text>
          </Column>
        </Row>
        <Row gap="sm" wrap>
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
      {member.role === 'child' && (
        <ListCard>
          <ListRow
            icon={PrinterIcon}
            title="School log"
            detail="A week’s reading, to print and sign"
            onPress={() => router.navigate({ pathname: '/school-log', params: { memberId } })}
          />
        </ListCard>
      )}
    </>
  );
}
