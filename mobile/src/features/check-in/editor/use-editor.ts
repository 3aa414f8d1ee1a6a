import type { CheckInValues } from '@journal/domain/check-in/values';
import { useFormikContext } from 'formik';
import { useCallback } from 'react';

export type Update = (change: (values: CheckInValues) => CheckInValues) => void;

/** For a change that spans several fields. `update` stays the same, so what is memoised is not redrawn by typing. */
export function useEditor(): { values: CheckInValues; update: Update } {
  const { values, setValues, setFieldTouched } = useFormikContext<CheckInValues>();

  const update: Update = useCallback(
    (change) => {
      void setValues(change);
      // These two are tapped and never typed, so their errors need not wait.
      void setFieldTouched('span');
      void setFieldTouched('books');
    },
    [setValues, setFieldTouched],
  );

  return { values, update };
}
