import { SHELF_STATUSES, type ShelfStatus } from '@journal/domain/documents';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useMembers } from '../../../journal/members.ts';
import { ChipTrack } from '../../../ui/chip-track.tsx';
import { Strip } from '../../../ui/chip.tsx';
import { Field } from '../../../ui/form/field.tsx';
import { STATUS_LABELS } from '../../../ui/format.ts';
import { MemberTile } from '../../../ui/member-tile.tsx';

const STATUSES = SHELF_STATUSES.map((status) => ({ value: status, label: STATUS_LABELS[status] }));

export type Destination = { memberIds: string[]; status: ShelfStatus };

type Props = { destination: Destination; onChange: (destination: Destination) => void };

/** Whose shelves the books go on, and with what status. One library bag often serves two children. */
export function DestinationFields({ destination: { memberIds, status }, onChange }: Props): ReactNode {
  const members = useMembers();
  const hasMember = members.some(({ id }) => memberIds.includes(id));

  return (
    <>
      <Field label="Whose shelf?" error={hasMember ? undefined : 'Choose at least one.'}>
        <Strip>
          {members.map(({ id, name, avatarKey }) => (
            <MemberTile
              key={id}
              role="checkbox"
              name={name}
              avatarKey={avatarKey}
              selected={memberIds.includes(id)}
              onPress={() => onChange({ memberIds: xor(memberIds, [id]), status })}
            />
          ))}
        </Strip>
      </Field>
      <ChipTrack choices={STATUSES} chosen={status} onChoose={(chosen) => onChange({ memberIds, status: chosen })} />
    </>
  );
}
