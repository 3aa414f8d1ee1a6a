import { adultsReplySchema } from '@journal/domain/api/families';
import { joinWithAnd } from '@journal/domain/text';
import { useState, type ReactNode } from 'react';
import { z } from 'zod';
import { useSessionState } from '../../journal/session.ts';
import type { SignIn } from '../../sync/sign-in.ts';
import { Button } from '../../ui/button.tsx';
import { ParentGate } from '../../ui/parent-gate.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useAction } from '../../ui/use-action.ts';
import { ConfirmStep } from './confirm-step.tsx';
import { Consequences } from './consequences.tsx';

const TITLE = 'Delete account';

/** An account with no family comes here too, so this screen is outside the family layout. */
export function DeleteAccountScreen(): ReactNode {
  const state = useSessionState();
  if (!('signIn' in state)) return null;

  return (
    <ParentGate title={TITLE} reason="Unlock to delete the account">
      <Steps signIn={state.signIn} familyId={state.stage === 'in-family' ? state.family.id : undefined} />
    </ParentGate>
  );
}

function Steps({ signIn: { api, account }, familyId }: { signIn: SignIn; familyId?: string }): ReactNode {
  const [warning, setWarning] = useState<string>();

  const sendCode = (): Promise<void> =>
    api.call({ method: 'POST', path: '/account/deletion-code', reply: z.undefined() });

  async function whatWillBeErased(): Promise<string> {
    if (!familyId) return 'Your account will be erased. This cannot be undone.';

    const { adults } = await api.call({
      method: 'GET',
      path: `/families/${familyId}/adults`,
      reply: adultsReplySchema,
    });
    const others = adults.filter(({ id }) => id !== account.id).map(({ email }) => email);
    return others.length > 0
      ? `Your account will be erased. The journal stays with ${joinWithAnd(others)}.`
      : 'You are the only adult, so the whole journal will be erased, with its photos and backups. This cannot be undone.';
  }

  const begin = useAction(async () => {
    const words = await whatWillBeErased();
    await sendCode();
    setWarning(words);
  });

  if (warning) return <ConfirmStep title={TITLE} email={account.email} warning={warning} sendCode={sendCode} />;
  return (
    <Screen title={TITLE} footer={<Button label="Email me a code" onPress={begin.run} busy={begin.isRunning} />}>
      <Consequences email={account.email} hasFamily={familyId !== undefined} />
    </Screen>
  );
}
