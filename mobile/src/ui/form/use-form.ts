import { useFormik, type FormikContextType, type FormikValues } from 'formik';
import { useRef, useState } from 'react';
import type { z } from 'zod';
import { useExplainFailure } from '../../journal/failure.ts';

export type FormOptions<Values, Parsed> = {
  initialValues: Values;
  /** Checks what was typed and turns it into what is saved. An issue's path names the field that shows it. */
  schema: z.ZodType<Parsed>;
  /** Saves, and then leaves the screen. If it throws, the form stays as it was and says why. */
  onSubmit: (parsed: Parsed, openedWith: Values) => Promise<void>;
  /** The user chose to throw the changes away. */
  onDiscard?: () => void;
};

export type Form<Values> = { formik: FormikContextType<Values>; failure: string | undefined };

/** A form is saved once: after a success it stays submitting, so a double tap cannot save twice. */
export function useForm<Values extends FormikValues, Parsed>(options: FormOptions<Values, Parsed>): Form<Values> {
  const { initialValues, schema, onSubmit, onDiscard } = options;
  const explainFailure = useExplainFailure();
  const [failure, setFailure] = useState<string>();
  const hasStarted = useRef(false);

  const formik: FormikContextType<Values> = useFormik<Values>({
    initialValues,
    validateOnBlur: false,
    onReset: onDiscard,
    validate: (values) => errorsByField(schema, values),
    onSubmit(values, { setSubmitting }) {
      if (hasStarted.current) return;
      hasStarted.current = true;
      setFailure(undefined);

      onSubmit(schema.parse(values), formik.initialValues).catch((error: unknown) => {
        setFailure(explainFailure(error));
        hasStarted.current = false;
        setSubmitting(false);
      });
    },
  });

  return { formik, failure };
}

function errorsByField(schema: z.ZodType, values: unknown): Record<string, string> {
  const errors: Record<string, string> = {};
  for (const { path, message } of schema.safeParse(values).error?.issues ?? []) errors[String(path[0])] ??= message;
  return errors;
}
