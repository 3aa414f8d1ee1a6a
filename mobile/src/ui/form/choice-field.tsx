import { memo, type ReactNode } from 'react';
import { ChipTrack } from '../chip-track.tsx';
import { Field, useFormField, type FormField } from './field.tsx';

type Props = { name: string; label: string; choices: readonly { value: string; label: string }[] };

export function ChoiceField(props: Props): ReactNode {
  return <Choices {...props} {...useFormField<string>(props.name)} />;
}

const Choices = memo(function Choices(props: Props & FormField<string>): ReactNode {
  const { label, choices, value, error, setValue } = props;

  return (
    <Field label={label} error={error}>
      <ChipTrack choices={choices} chosen={value} onChoose={setValue} />
    </Field>
  );
});
