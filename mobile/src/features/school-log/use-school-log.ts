import type { Period } from '@journal/domain/stats/periods';
import { useState } from 'react';
import { useStore } from '../../journal/journal.ts';
import { useRouteMember } from '../../journal/members.ts';
import { useParentLock } from '../../journal/parent-lock.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useServices } from '../../services.ts';
import { useAction, type Action } from '../../ui/use-action.ts';
import { useFormat } from '../../ui/use-format.ts';
import { useUsualPeriods } from './period-picker.tsx';
import { schoolLogHtml } from './school-log-html.ts';
import { readSchoolLog, type LogRow } from './school-log.ts';

type SchoolLogControls = {
  name: string;
  period: Period;
  setPeriod: (period: Period) => void;
  rows: LogRow[] | undefined;
  print: Action;
  share: Action;
};

export function useSchoolLog(): SchoolLogControls {
  const { printing, sharing } = useServices();
  const { id: memberId, name } = useRouteMember();
  const store = useStore();
  const format = useFormat();
  const askParent = useParentLock();
  const [period, setPeriod] = useState(useUsualPeriods()['This week']);
  const rows = useJournalQuery(['school-log', memberId, period], (db) => readSchoolLog(db, memberId, period));

  // Read afresh: just after a change of period, the rows on screen are still the last period's.
  async function html(): Promise<string> {
    return schoolLogHtml({ name, period, rows: await readSchoolLog(store.db, memberId, period) }, format);
  }

  const print = useAction(async () => {
    if (await askParent('Unlock to print')) await printing.print(await html());
  });

  const share = useAction(async () => {
    if (!(await askParent('Unlock to share'))) return;
    await sharing.shareFile(await printing.makePdf(await html(), `Reading log ${name} ${period.from}.pdf`));
  });

  return { name, period, setPeriod, rows, print, share };
}
