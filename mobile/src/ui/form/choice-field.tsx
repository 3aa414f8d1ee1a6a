import type { ReactNode } from 'react';
import { Chip } from '../chip.tsx';
import { Row } from '../layout.tsx';
import { Field, useFormField } from './field.tsx';

type Props = {
  name: string;
  label: string;
  /** Each value with its label. */
  choices: Record<string, string>;
};

export function ChoiceField({ name, label, choices }: Props): ReactNode {
  const { value, error, setValue } = useFormField<string>(name);

  return (
    <Field label={label} error={error}>
      <Row wrap gap="sm" role="radiogroup">
        {Object.entries(choices).map(([choice, choiceLabel]) => (
          <Chip key={choice} label={choiceLabel} selected={choice === value} onPress={() => setValue(choice)} />
        ))}
      </Row>
    </Field>
  );
}
