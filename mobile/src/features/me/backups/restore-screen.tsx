import { restoreSummarySchema } from '@journal/domain/api/backups';
import { MINUTE_MS } from '@journal/domain/days';
import { joinWithAnd } from '@journal/domain/text';
import { useLocalSearchParams, useNavigation } from 'expo-router';
import type { ReactNode } from 'react';
import { useApi, useStore } from '../../../journal/journal.ts';
import { useServerQuery } from '../../../journal/server-query.ts';
import { useServices } from '../../../services.ts';
import { AwaitingServer } from '../../../ui/awaiting-server.tsx';
import { Button } from '../../../ui/button.tsx';
import { Screen } from '../../../ui/screen.tsx';
import { useToast } from '../../../ui/toast/toasts.tsx';
import { useAction } from '../../../ui/use-action.ts';
import { MeGate } from '../me-gate.tsx';
import { useMoment } from '../use-moment.ts';
import { countsIn, RestorePreview } from './restore-preview.tsx';
import { useBackups } from './use-backups.ts';

/** The server reads the whole backup, to preview it and again to restore it. */
const TIMEOUT_MS = 2 * MINUTE_MS;

export function RestoreScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { haptics } = useServices();
  const navigation = useNavigation();
  const api = useApi();
  const showToast = useToast();
  const moment = useMoment();

  const backup = useBackups().reply?.backups.find((each) => each.id === id);
  const title = backup ? moment(backup.createdAt) : 'Backup';
  const path = `/families/${useStore().familyId}/backups/${encodeURIComponent(id)}`;
  const request = { reply: restoreSummarySchema, timeoutMs: TIMEOUT_MS };
  const preview = useServerQuery({ ...request, path: `${path}/preview` });
  const missing = preview.reply && countsIn(preview.reply);

  const restore = useAction(async () => {
    const restored = await api.call({ ...request, method: 'POST', path: `${path}/restore` });
    haptics.saved();
    showToast({ title: 'Restored', message: joinWithAnd(countsIn(restored).map(({ title }) => title)) || undefined });
    if (navigation.isFocused()) navigation.goBack();
  });

  const footer = missing?.length ? (
    <Button label="Restore" onPress={restore.run} busy={restore.isRunning} />
  ) : undefined;

  return (
    <MeGate title={title}>
      <Screen title={title} footer={footer}>
        {missing ? <RestorePreview counts={missing} /> : <AwaitingServer query={preview} />}
      </Screen>
    </MeGate>
  );
}
