import { isReportOpen, latestReportYear, reportOpensOn } from '@journal/domain/stats/years';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { ExportIcon } from 'phosphor-react-native/src/icons/Export';
import type { ReactNode } from 'react';
import { z } from 'zod';
import { useRouteMember } from '../../journal/members.ts';
import { useJournalQuery } from '../../journal/queries.ts';
import { useToday } from '../../journal/today.ts';
import { readAnnualReport } from '../../store/annual-report.ts';
import { Button } from '../../ui/button.tsx';
import { EmptyState } from '../../ui/empty-state.tsx';
import { Screen } from '../../ui/screen.tsx';
import { useFormat } from '../../ui/use-format.ts';
import { MostReadPage, RereadPage } from './book-pages.tsx';
import { Cover, Totals } from './cover.tsx';
import { BestMonthPage, CompanionPage, LastPage, StreakPage } from './habit-pages.tsx';
import { KeywordsPage } from './keywords-page.tsx';

const TITLE = 'Annual Report';
const yearSchema = z.coerce.number().int().min(1900).max(2999);

export function ReportScreen(): ReactNode {
  const today = useToday();
  const format = useFormat();
  const year = yearSchema.safeParse(useLocalSearchParams().year).data ?? latestReportYear(today);
  if (isReportOpen(year, today)) return <OpenReport year={year} />;

  return (
    <Screen title={TITLE}>
      <EmptyState
        art="moon"
        title={`${year} is still being written`}
        message={`Its report opens on ${format.longDate(reportOpensOn(year))}. Every story until then goes into it.`}
      />
    </Screen>
  );
}

function OpenReport({ year }: { year: number }): ReactNode {
  const router = useRouter();
  const member = useRouteMember();
  const report = useJournalQuery(['annual-report', member.id, year], (db) => readAnnualReport(db, member.id, year));

  if (report === undefined) return <Screen title={TITLE} />;
  if (report === null) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          art="shelf"
          title="No reading logged for this year."
          message={`${member.name} has no check-ins in ${year}. Go back to choose another year.`}
        />
      </Screen>
    );
  }

  function share(): void {
    router.navigate({ pathname: '/share', params: { source: 'report', memberId: member.id, year } });
  }

  return (
    <Screen title={TITLE} footer={<Button label="Share" icon={ExportIcon} onPress={share} />}>
      <Cover member={member} year={year} />
      <Totals name={member.name} report={report} />
      {report.mostReadBook && <MostReadPage book={report.mostReadBook} runnersUp={report.runnersUp} />}
      {report.mostRereadBook && <RereadPage book={report.mostRereadBook} />}
      <BestMonthPage months={report.months} best={report.bestMonth} />
      <StreakPage streak={report.longestStreak} />
      {report.companion && <CompanionPage member={member} companion={report.companion} />}
      <KeywordsPage memberId={member.id} year={year} />
      <LastPage year={year} />
    </Screen>
  );
}
