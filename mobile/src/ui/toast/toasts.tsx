import { createContext, use, useCallback, useRef, useState, type ReactNode } from 'react';
import { ShownToast } from './shown-toast.tsx';
import type { ToastMessage } from './toast-card.tsx';
import { AppToastLayer } from './toast-layers.tsx';

type QueuedToast = ToastMessage & { key: number };

const ToastContext = createContext<((toast: ToastMessage) => void) | undefined>(undefined);

export function useToast(): (toast: ToastMessage) => void {
  const show = use(ToastContext);
  if (!show) throw new Error('A toast needs a ToastProvider above it.');
  return show;
}

/** The toast library shows one at a time and has no queue, so the queue is here. */
export function ToastProvider({ children }: { children: ReactNode }): ReactNode {
  const [queue, setQueue] = useState<QueuedToast[]>([]);
  const shownCount = useRef(0);
  const [current] = queue;

  const show = useCallback((message: ToastMessage) => {
    shownCount.current += 1;
    const toast = { ...message, key: shownCount.current };
    setQueue((waiting) =>
      toast.mustBeSeen ? [...waiting, toast] : [toast, ...waiting.filter(({ mustBeSeen }) => mustBeSeen)],
    );
  }, []);

  const shown = current && (
    <ShownToast
      key={current.key}
      toast={current}
      isNextWaiting={queue.length > 1}
      onGone={() => setQueue((waiting) => waiting.filter((toast) => toast !== current))}
    />
  );

  return (
    <ToastContext value={show}>
      <AppToastLayer toast={shown}>{children}</AppToastLayer>
    </ToastContext>
  );
}
