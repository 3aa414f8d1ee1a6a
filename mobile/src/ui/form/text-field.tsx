import { countCodePoints } from '@journal/domain/text';
import { useFormikContext } from 'formik';
import { memo, use, useCallback, useState, type ReactNode } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { Text } from '../text.tsx';
import { INPUT_TYPE, RADIUS, SPACE, useColors } from '../theme.ts';
import { InputsContext } from './field-focus.tsx';
import { Field, useFormField, type FormField } from './field.tsx';

type Props = Omit<TextInputProps, 'value' | 'onChangeText'> & {
  name: string;
  label: string;
  /** The field that the keyboard's Next key goes to. */
  next?: string;
  /** The keyboard's Go key submits the form. */
  submitsForm?: boolean;
  /** Shows a count near the limit. Text is never cut: the form's schema refuses what is too long. */
  limit?: number;
};

export function TextField({ submitsForm, ...props }: Props): ReactNode {
  const { submitForm } = useFormikContext();
  const submit = useCallback(() => void submitForm(), [submitForm]);
  const submitKey: TextInputProps = submitsForm ? { enterKeyHint: 'go', onSubmitEditing: submit } : {};

  return <TextBox {...submitKey} {...props} {...useFormField<string>(props.name)} />;
}

const TextBox = memo(function TextBox(props: Props & FormField<string>): ReactNode {
  const { name, label, next, limit, value, error, setValue, markTouched, style, ...inputProps } = props;
  const colors = useColors();
  const inputs = use(InputsContext);
  const [isFocused, setIsFocused] = useState(false);

  const nextKey: TextInputProps | undefined = next
    ? { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => inputs?.get(next)?.focus() }
    : undefined;

  return (
    <Field label={label} error={error}>
      <TextInput
        ref={(input) => void inputs?.set(name, input)}
        aria-label={label}
        value={value}
        onChangeText={setValue}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          markTouched();
        }}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        style={[
          styles.input,
          { color: colors.text, backgroundColor: colors.surface, borderColor: colors.outline },
          inputProps.multiline && styles.multiline,
          isFocused && { borderColor: colors.primary },
          error !== undefined && { borderColor: colors.danger },
          style,
        ]}
        {...nextKey}
        {...inputProps}
      />
      {limit !== undefined && <Count text={value} limit={limit} />}
    </Field>
  );
});

function Count({ text, limit }: { text: string; limit: number }): ReactNode {
  const count = countCodePoints(text);
  if (count < limit * 0.9) return null;

  return (
    <Text variant="caption" tone={count > limit ? 'danger' : 'muted'} style={styles.count}>
      {count.toLocaleString('en')} of {limit.toLocaleString('en')}
    </Text>
  );
}

const styles = StyleSheet.create({
  input: {
    ...INPUT_TYPE,
    minHeight: 52,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.md,
    borderWidth: 1.5,
    borderRadius: RADIUS.field,
  },
  multiline: { minHeight: 120, textAlignVertical: 'top' },
  count: { alignSelf: 'flex-end' },
});
