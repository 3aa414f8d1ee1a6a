import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useParentLock } from '../journal/parent-lock.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { Screen, type ScreenProps } from './screen.tsx';
import { useAction } from './use-action.ts';

type Props = Pick<ScreenProps, 'title' | 'inTabs'> & { reason: string; children: ReactNode };

/** Puts a whole screen behind the parent lock, however it was reached. It asks once each time it is mounted. */
export function ParentGate({ reason, children, ...screen }: Props): ReactNode {
  const askParent = useParentLock();
  const [state, setState] = useState<'asking' | 'open' | 'shut'>('asking');

  const unlock = useAction(async () => setState((await askParent(reason)) ? 'open' : 'shut'));
  const onMount = useEffectEvent(unlock.run);
  useEffect(() => onMount(), []);

  if (state === 'open') return children;
  if (state === 'asking') return <Screen {...screen} />;
  return (
    <Screen {...screen} footer={<Button label="Unlock" icon={LockIcon} onPress={unlock.run} />}>
      <EmptyState art="family" title="For grown-ups" message="Ask a parent to unlock this part." />
    </Screen>
  );
}
