import type { ComponentProps, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { FONT } from '../theme.ts';
import { TextField } from './text-field.tsx';

/** The field "code", in large spaced characters. They grow only as far as all six fit on a small phone. */
export function CodeField(props: Omit<ComponentProps<typeof TextField>, 'name'>): ReactNode {
  return (
    <TextField
      name="code"
      autoFocus
      autoCorrect={false}
      submitsForm
      maxFontSizeMultiplier={1.25}
      style={styles.code}
      {...props}
    />
  );
}

export function EmailedCodeField(): ReactNode {
  return <CodeField label="Code" inputMode="numeric" autoComplete="one-time-code" />;
}

const styles = StyleSheet.create({
  code: { fontFamily: FONT.bold, fontSize: 28, letterSpacing: 8, textAlign: 'center' },
});
