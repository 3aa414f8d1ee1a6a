import type { Member } from '@journal/domain/documents';
import type { ReactNode } from 'react';
import { MemberTile } from './member-tile.tsx';
import { Strip } from './strip.tsx';

type Props = { members: readonly Member[]; chosenIds: readonly string[]; onToggle: (memberId: string) => void };

/** A line of faces, of which any number can be chosen. */
export function MemberStrip({ members, chosenIds, onToggle }: Props): ReactNode {
  return (
    <Strip>
      {members.map(({ id, name, avatarKey }) => (
        <MemberTile
          key={id}
          role="checkbox"
          name={name}
          avatarKey={avatarKey}
          selected={chosenIds.includes(id)}
          onPress={() => onToggle(id)}
        />
      ))}
    </Strip>
  );
}
