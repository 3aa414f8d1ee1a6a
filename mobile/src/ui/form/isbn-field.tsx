import type { ReactNode } from 'react';
import { TextField } from './text-field.tsx';

/** The field "isbn". It has no number pad, since an ISBN can end in X. */
export function IsbnField({ autoFocus }: { autoFocus?: boolean }): ReactNode {
  return (
    <TextField
      name="isbn"
      label="ISBN"
      keyboardType="numbers-and-punctuation"
      autoCapitalize="characters"
      autoCorrect={false}
      autoFocus={autoFocus}
      submitsForm
    />
  );
}
