import { memo, type ReactNode } from 'react';
import { Chip, Strip } from '../../../ui/chip.tsx';
import { useFormField, type FormField } from '../../../ui/form/field.tsx';

type Props = { name: 'title' | 'author' | 'publisher'; lines: readonly string[] };

/** What else was read on the cover. A tap puts a line in the field above. */
export function ScannedLines({ name, lines }: Props): ReactNode {
  const { value, setValue } = useFormField<string>(name);
  return <LineChips name={name} lines={lines} value={value} setValue={setValue} />;
}

const LineChips = memo(function LineChips(props: Props & Pick<FormField<string>, 'value' | 'setValue'>): ReactNode {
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
