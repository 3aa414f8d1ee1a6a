import { useRef, useState } from 'react';
import { useExplainFailure } from '../journal/failure.ts';
import { useToast } from './toast/toasts.tsx';

export type Action<Args extends unknown[] = []> = { run: (...args: Args) => void; isRunning: boolean };

/** What a tap starts. A second tap is ignored while it runs, and a failure is shown as a toast. */
export function useAction<Args extends unknown[]>(work: (...args: Args) => Promise<unknown>): Action<Args> {
  const showToast = useToast();
  const explainFailure = useExplainFailure();
  const [isRunning, setIsRunning] = useState(false);
  // State would be too late for a second tap in the same frame.
  const hasStarted = useRef(false);

  function run(...args: Args): void {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsRunning(true);

    work(...args)
      .catch((error: unknown) =>
        showToast({ tone: 'danger', title: 'That didn’t work', message: explainFailure(error) }),
      )
      .finally(() => {
        hasStarted.current = false;
        setIsRunning(false);
      });
  }

  return { run, isRunning };
}
