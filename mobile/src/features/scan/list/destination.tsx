import type { ShelfStatus } from '@journal/domain/documents';
import { xor } from 'es-toolkit/array';
import type { ReactNode } from 'react';
import { useMembers } from '../../../journal/members.ts';
import { ChipTrack } from '../../../ui/chip-track.tsx';
import { Field } from '../../../ui/form/field.tsx';
import { STATUS_CHOICES } from '../../../ui/labels.ts';
import { MemberStrip } from '../../../ui/member-strip.tsx';

export type Destination = { memberIds: string[]; status: ShelfStatus };

type Props = { destination: Destination; onChange: (destination: Destination) => void };

/** Whose shelves the books go on, and with what status. One library bag often serves two children. */
export function DestinationFields({ destination: { memberIds, status }, onChange }: Props): ReactNode {
  const members = useMembers();
  const hasMember = members.some(({ id }) => memberIds.includes(id));

  return (
    <>
      <Field label="Whose shelf?" error={hasMember ? undefined : 'Choose at least one.'}>
        <MemberStrip
          members={members}
          chosenIds={memberIds}
          onToggle={(id) => onChange({ memberIds: xor(memberIds, [id]), status })}
        />
      </Field>
      <ChipTrack
        choices={STATUS_CHOICES}
        chosen={status}
        onChoose={(chosen) => onChange({ memberIds, status: chosen })}
      />
    </>
  );
}
