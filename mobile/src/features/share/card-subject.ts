import type { Day, Zone } from '@journal/domain/days';
import type { Excerpt } from '@journal/domain/documents';
import { isReportOpen } from '@journal/domain/stats/years';
import { readAnnualReport, type AnnualReport } from '../../store/annual-report.ts';
import { listEarnedBadges, type EarnedBadge } from '../../store/badges.ts';
import { listExcerpts } from '../../store/excerpts.ts';
import { readJourney, type Journey } from '../../store/journey.ts';
import { readKeywords } from '../../store/keywords.ts';
import type { ShelfBook } from '../../store/shelf.ts';
import type { Database } from '../../store/tables.ts';

/** What a card is about. */
export type CardSubject =
  | { source: 'level'; journey: Journey }
  | { source: 'badge'; badge: EarnedBadge }
  | { source: 'report'; report: AnnualReport; keywords: string[] }
  | { source: 'excerpt'; excerpt: Excerpt; book: ShelfBook | null };

export type CardParams = { source?: string; code?: string; year?: string; id?: string };
type Phone = { today: Day; language: string; zone: Zone };

/** Null when it has been deleted, or has not been earned or opened yet. */
export async function readCardSubject(
  db: Database,
  memberId: string,
  { source, code, year, id }: CardParams,
  phone: Phone,
): Promise<CardSubject | null> {
  switch (source) {
    case 'level':
      return { source, journey: await readJourney(db, memberId) };
    case 'badge': {
      const badge = (await listEarnedBadges(db, memberId)).find((earned) => earned.code === code);
      return badge ? { source, badge } : null;
    }
    case 'report':
      return readReport(db, memberId, Number(year), phone);
    case 'excerpt': {
      const [found] = await listExcerpts(db, memberId, { id });
      return found ? { source, ...found } : null;
    }
    default:
      return null;
  }
}

async function readReport(db: Database, memberId: string, year: number, phone: Phone): Promise<CardSubject | null> {
  const report = isReportOpen(year, phone.today) ? await readAnnualReport(db, memberId, year) : null;
  return report && { source: 'report', report, keywords: await readKeywords(db, memberId, year, phone) };
}
