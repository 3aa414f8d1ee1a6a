import { MINUTE_MS, toIso } from '@journal/domain/days';
import { dayOnPageBefore } from '@journal/domain/stats/pages';
import { reportYears } from '@journal/domain/stats/years';
import { sumBy } from 'es-toolkit/math';
import * as fc from 'fast-check';
import { aCheckIn, dad, gruffalo, leo, mia, onShelf } from '../../../test/journal.ts';
import { syncedStore } from '../../../test/open-test-store.ts';
import { readAnnualReport } from '../../store/annual-report.ts';
import { firstReadingDay, readOverview } from './overview.ts';

const TODAY = '2025-03-02';
const NEW_YEARS_AND_A_LEAP_DAY = ['2024-01-01', '2024-03-01', '2025-01-01'];

const minutesAround = fc.oneof(fc.integer({ min: -120, max: 120 }), fc.integer({ min: -60_000, max: 60_000 }));

const checkInOptions = fc.record({
  start: fc
    .tuple(fc.constantFrom(...NEW_YEARS_AND_A_LEAP_DAY), minutesAround)
    .map(([day, minutes]) => toIso(Date.parse(day) + minutes * MINUTE_MS).slice(0, 16)),
  minutes: fc.integer({ min: 1, max: 600 }),
  utcOffsetMin: fc.constantFrom(-480, 0, 345, 840),
  readers: fc.constantFrom([mia], [mia, dad, leo], [leo]),
  book: fc.constantFrom(gruffalo, undefined),
});

/** Steps back page by page, as a user would. */
async function sumOfBars(db, firstDay, choice) {
  let totalMin = 0;
  for (let day = TODAY; day >= firstDay;) {
    const { page, parts } = await readOverview(db, mia.id, { ...choice, day });
    totalMin += sumBy(parts, ({ minutes }) => minutes);
    day = dayOnPageBefore(page);
  }
  return totalMin;
}

async function sumOfReports(db, firstDay) {
  const reports = await Promise.all(reportYears(firstDay, TODAY).map((year) => readAnnualReport(db, mia.id, year)));
  return sumBy(reports, (report) => report?.totalMin ?? 0);
}

test('days, weeks, months and the reports add up to the minutes that were logged', async () => {
  const addUp = fc.asyncProperty(fc.array(checkInOptions), fc.nat(6), async (options, firstWeekday) => {
    const { db } = await syncedStore([mia, leo, dad, gruffalo, onShelf(mia, gruffalo), ...options.map(aCheckIn)]);
    const firstDay = (await firstReadingDay(db, mia.id)) ?? TODAY;
    const loggedMin = sumBy(options, ({ readers, minutes }) => (readers.includes(mia) ? minutes : 0));

    expect({
      days: await sumOfBars(db, firstDay, { unit: 'day', firstWeekday }),
      weeks: await sumOfBars(db, firstDay, { unit: 'week', firstWeekday }),
      months: await sumOfBars(db, firstDay, { unit: 'month', firstWeekday }),
      reports: await sumOfReports(db, firstDay),
    }).toEqual({ days: loggedMin, weeks: loggedMin, months: loggedMin, reports: loggedMin });
  });

  await fc.assert(addUp, { seed: 7, numRuns: 30 });
});
