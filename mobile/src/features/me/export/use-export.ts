import { exportSizeSchema } from '@journal/domain/api/export';
import { useEffect, useRef, useState } from 'react';
import { useApi, useJournal } from '../../../journal/journal.ts';
import { useToday } from '../../../journal/today.ts';
import { useServices } from '../../../services.ts';
import { refusalIn } from '../../../sync/http.ts';
import { useAction } from '../../../ui/use-action.ts';
import { describeUnsent } from '../unsent-words.ts';
import { syncFirst } from './sync-first.ts';

type ExportStage =
  | { name: 'idle' }
  | { name: 'syncing' }
  | { name: 'downloading'; receivedBytes: number; estimatedBytes: number }
  | { name: 'ready'; uri: string };

type Export = { stage: ExportStage; start: () => void; cancel: () => void; share: (uri: string) => void };

export function useExport(): Export {
  const { dialogs, files, sharing } = useServices();
  const journal = useJournal();
  const api = useApi();
  const fileName = `reading-journal-${useToday()}.zip`;
  const path = `/families/${journal.store.familyId}/export`;
  const [stage, setStage] = useState<ExportStage>({ name: 'idle' });
  const running = useRef<AbortController>(undefined);

  useEffect(() => () => running.current?.abort(), []);

  async function agreesToLeaveOut(unsentCount: number): Promise<boolean> {
    const answer = await dialogs.ask({
      title: 'Not everything is synced',
      message: `${describeUnsent(unsentCount)} The export holds only what has reached the server.`,
      choices: [{ value: 'export', label: 'Export anyway' }],
    });
    return answer !== undefined;
  }

  async function download(signal: AbortSignal): Promise<string> {
    const { estimatedBytes } = await api.call({ method: 'GET', path: `${path}/size`, reply: exportSizeSchema, signal });
    const onProgress = ({ receivedBytes }: { receivedBytes: number }): void => {
      if (!signal.aborted) setStage({ name: 'downloading', receivedBytes, estimatedBytes });
    };
    onProgress({ receivedBytes: 0 });

    return api.withAuthorization(async (headers) => {
      const result = await files.download(path, fileName, { headers, signal, onProgress, continuesInBackground: true });
      if (!result.ok) throw refusalIn(result.body);
      return result.uri;
    }, signal);
  }

  /** Resolves to the zip's uri, unless the user thought better of it. */
  async function fetchZip(signal: AbortSignal): Promise<string | undefined> {
    setStage({ name: 'syncing' });
    const unsentCount = await syncFirst(journal, api, signal);
    if (signal.aborted || (unsentCount > 0 && !(await agreesToLeaveOut(unsentCount)))) return undefined;

    return download(signal);
  }

  const share = useAction(sharing.shareFile);

  const start = useAction(async () => {
    const controller = new AbortController();
    running.current = controller;

    try {
      const uri = await fetchZip(controller.signal);
      setStage(uri ? { name: 'ready', uri } : { name: 'idle' });
      if (uri) share.run(uri);
    } catch (error) {
      setStage({ name: 'idle' });
      if (!controller.signal.aborted) throw error;
    } finally {
      // Native progress events can come late.
      controller.abort();
    }
  });

  return { stage, start: start.run, cancel: () => running.current?.abort(), share: share.run };
}
