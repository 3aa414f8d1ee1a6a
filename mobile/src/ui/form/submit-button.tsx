import { useFormikContext, type FormikValues } from 'formik';
import type { ReactNode } from 'react';
import { Button } from '../button.tsx';

/** Disabled only while an error is on show, so that the user always sees why. */
export function SubmitButton({ label, kind }: { label: string; kind?: 'destructive' }): ReactNode {
  const { errors, touched, isSubmitting, handleSubmit } = useFormikContext<FormikValues>();
  const showsError = Object.keys(errors).some((name) => touched[name]);

  return <Button label={label} kind={kind} onPress={handleSubmit} disabled={showsError} busy={isSubmitting} />;
}
