import type { ReactNode } from 'react';
import { ChipTrack } from '../chip-track.tsx';
import { Field, useFormField } from './field.tsx';

type Props = { name: string; label: string; choices: readonly { value: string; label: string }[] };

export function ChoiceField({ name, label, choices }: Props): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);

  return (
    <Field label={label} error={error}>
      <ChipTrack choices={choices} chosen={value} onChoose={setValue} />
    </Field>
  );
}
