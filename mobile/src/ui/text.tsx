import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColors } from './theme.ts';

export type Tone = 'text' | 'muted' | 'primary' | 'onPrimary' | 'accent' | 'danger';

type Props = TextProps & { variant?: keyof typeof TYPE; tone?: Tone; centered?: boolean };

export function Text({ variant = 'body', tone = 'text', centered, style, ...props }: Props): ReactNode {
  const color = useColors()[tone];

  return <NativeText style={[TYPE[variant], { color }, centered && { textAlign: 'center' }, style]} {...props} />;
}
