import { LIMITS } from '@journal/domain/limits';
import { memo, type ComponentProps, type ReactNode } from 'react';
import { Chip } from '../chip.tsx';
import { Column } from '../layout.tsx';
import { Strip } from '../strip.tsx';
import { useFormField, type FormField } from './field.tsx';
import { TextField } from './text-field.tsx';

type Offer = { name: 'title' | 'author' | 'publisher'; lines: readonly string[] };

/** A field for something that a cover says, above the `lines` that were read on it. A tap puts one in the field. */
export function CoverLineField({ lines, ...props }: Offer & ComponentProps<typeof TextField>): ReactNode {
  const { value, setValue } = useFormField<string>(props.name);

  return (
    <Column gap="sm">
      {/* Autocorrect would turn a Gruffalo into a buffalo. */}
      <TextField limit={LIMITS[props.name]} autoCapitalize="words" autoCorrect={false} {...props} />
      <LineChips name={props.name} lines={lines} value={value} setValue={setValue} />
    </Column>
  );
}

const LineChips = memo(function LineChips(props: Offer & Pick<FormField<string>, 'value' | 'setValue'>): ReactNode {
  const { name, lines, value, setValue } = props;
  const others = lines.filter((line) => line !== value);
  if (others.length === 0) return null;

  return (
    <Strip>
      {others.map((line) => (
        <Chip
          key={line}
          role="button"
          label={line}
          spokenLabel={`Use ${line} as the ${name}`}
          onPress={() => setValue(line)}
        />
      ))}
    </Strip>
  );
});
