import type { Member } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import { Avatar } from '../../ui/art/avatar.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';

/** Says whose screen this is, since a parent opens each child's. */
export function MemberHeading({ member, detail }: { member: Member; detail: string }): ReactNode {
  return (
    <Row accessible stacks gap="md">
      <Avatar avatarKey={member.avatarKey} size={48} />
      <Column grow>
        <Text variant="heading">{member.name}</Text>
        <Text variant="caption" tone="muted">
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
