import type { ReactNode } from 'react';
import { Button } from '../button.tsx';
import { useToast } from '../toast/toasts.tsx';
import { useAction } from '../use-action.ts';

export function NewCodeButton({ sendCode }: { sendCode: () => Promise<void> }): ReactNode {
  const showToast = useToast();

  const sendAgain = useAction(async () => {
    await sendCode();
    showToast({ title: 'A new code is on its way' });
  });

  return <Button kind="quiet" label="Send a new code" onPress={sendAgain.run} busy={sendAgain.isRunning} />;
}
