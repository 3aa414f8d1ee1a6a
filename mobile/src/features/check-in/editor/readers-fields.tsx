import { READING_MODES, type ReadingMode } from '@journal/domain/documents';
import { xor } from 'es-toolkit/array';
import { memo, type ReactNode } from 'react';
import { useMembers } from '../../../journal/members.ts';
import { ChipTrack } from '../../../ui/chip-track.tsx';
import { Field, useFormField, type FormField } from '../../../ui/form/field.tsx';
import { MODE_LABELS } from '../../../ui/labels.ts';
import { MemberStrip } from '../../../ui/member-strip.tsx';

export function CoReadersField({ memberId }: { memberId: string }): ReactNode {
  return <CoReaders memberId={memberId} {...useFormField<string[]>('coReaderIds')} />;
}

const CoReaders = memo(function CoReaders(props: FormField<string[]> & { memberId: string }): ReactNode {
  const { memberId, value, setValue } = props;
  const others = useMembers().filter(({ id }) => id !== memberId);
  if (others.length === 0) return null;

  return (
    <Field label="Read with">
      <MemberStrip members={others} chosenIds={value} onToggle={(id) => setValue(xor(value, [id]))} />
    </Field>
  );
});

const SHORT_LABELS = { ...MODE_LABELS, together: 'Together', alone: 'Alone' };
const MODES = READING_MODES.map((value) => ({ value, label: SHORT_LABELS[value], spokenLabel: MODE_LABELS[value] }));

/** It is optional, so a tap on the chosen way clears it. */
export function ModeField(): ReactNode {
  return <Modes {...useFormField<ReadingMode | null>('mode')} />;
}

const Modes = memo(function Modes({ value, setValue }: FormField<ReadingMode | null>): ReactNode {
  return (
    <Field label="How you read">
      <ChipTrack choices={MODES} chosen={value} onChoose={(mode) => setValue(mode === value ? null : mode)} />
    </Field>
  );
});
