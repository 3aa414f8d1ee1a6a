import { useFormikContext } from 'formik';
import { useCallback, type ReactNode } from 'react';
import { Column } from '../layout.tsx';
import { Text } from '../text.tsx';
import { useAnnouncement } from '../use-announcement.ts';

export type FormField<Value> = {
  value: Value;
  /** Only once it is time to show it. */
  error: string | undefined;
  setValue: (value: Value) => void;
  markTouched: () => void;
};

/** The two functions never change, so a memoised field is not redrawn while another is typed in. */
export function useFormField<Value>(name: string): FormField<Value> {
  const { getFieldMeta, setFieldValue, setFieldTouched } = useFormikContext();
  const { value, error, touched } = getFieldMeta<Value>(name);

  return {
    value,
    error: touched ? error : undefined,
    setValue: useCallback((next: Value) => void setFieldValue(name, next), [name, setFieldValue]),
    markTouched: useCallback(() => void setFieldTouched(name), [name, setFieldTouched]),
  };
}

/** A label above a control, and its error below. */
export function Field({ label, error, children }: { label: string; error?: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="label" tone="muted">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </Column>
  );
}

export function FieldError({ error }: { error: string | undefined }): ReactNode {
  useAnnouncement(error);
  if (error === undefined) return null;

  return (
    <Text variant="caption" tone="danger">
      {error}
    </Text>
  );
}
