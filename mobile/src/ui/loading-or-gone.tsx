import type { ComponentProps, ReactNode } from 'react';
import { EmptyState } from './empty-state.tsx';
import { Screen } from './screen.tsx';

type Props = { title: string; isGone: boolean; whenGone: ComponentProps<typeof EmptyState> };

/** Stands in for a screen whose subject is still being read, or no longer exists. */
export function LoadingOrGone({ title, isGone, whenGone }: Props): ReactNode {
  return <Screen title={title}>{isGone && <EmptyState {...whenGone} />}</Screen>;
}
