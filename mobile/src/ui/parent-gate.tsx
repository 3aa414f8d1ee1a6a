import { LockIcon } from 'phosphor-react-native/src/icons/Lock';
import { createContext, use, useEffect, useEffectEvent, useId, useState, type ReactNode } from 'react';
import { useParentLock } from '../journal/parent-lock.ts';
import { Button } from './button.tsx';
import { EmptyState } from './empty-state.tsx';
import { Screen, type ScreenProps } from './screen.tsx';
import { useAction } from './use-action.ts';

const OpenGatesContext = createContext<Set<string> | undefined>(undefined);

/** While one of the gates below this is open, the next opens without asking: a parent unlocks once a visit. */
export function ParentGatesProvider({ children }: { children: ReactNode }): ReactNode {
  const [openGates] = useState(() => new Set<string>());

  return <OpenGatesContext value={openGates}>{children}</OpenGatesContext>;
}

type Props = Pick<ScreenProps, 'title' | 'inTabs'> & { reason: string; children: ReactNode };

/** Puts a whole screen behind the parent lock, however it was reached. It stays open until it is unmounted. */
export function ParentGate({ children, ...props }: Props): ReactNode {
  const id = useId();
  const openGates = use(OpenGatesContext);
  const [isOpen, setIsOpen] = useState(() => openGates !== undefined && openGates.size > 0);

  useEffect(() => {
    if (isOpen) openGates?.add(id);
    return () => void openGates?.delete(id);
  }, [id, isOpen, openGates]);

  return isOpen ? children : <ShutGate {...props} onUnlocked={() => setIsOpen(true)} />;
}

function ShutGate({ reason, onUnlocked, ...screen }: Omit<Props, 'children'> & { onUnlocked: () => void }): ReactNode {
  const askParent = useParentLock();
  const [hasAsked, setHasAsked] = useState(false);

  const unlock = useAction(async () => {
    try {
      if (await askParent(reason)) onUnlocked();
    } finally {
      setHasAsked(true);
    }
  });
  const onMount = useEffectEvent(unlock.run);
  useEffect(() => onMount(), []);

  if (!hasAsked) return <Screen {...screen} />;
  return (
    <Screen {...screen} footer={<Button label="Unlock" icon={LockIcon} onPress={unlock.run} />}>
      <EmptyState art="family" title="For grown-ups" message="Ask a parent to unlock this part." />
    </Screen>
  );
}
