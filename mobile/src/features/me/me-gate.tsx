import type { ComponentProps, ReactNode } from 'react';
import { ParentGate } from '../../ui/parent-gate.tsx';

/** Each of Me's screens has a gate of its own, since a link can open any of them. */
export function MeGate(props: Omit<ComponentProps<typeof ParentGate>, 'reason'>): ReactNode {
  return <ParentGate reason="Unlock the family’s settings" {...props} />;
}
