import type { Day } from '@journal/domain/days';
import type { Plan } from '@journal/domain/documents';
import { currentPlan, progressOf, type PlanProgress } from '@journal/domain/plans';
import { orderBy } from 'es-toolkit/array';
import { listDocuments } from './documents.ts';
import { minutesByDay, type DayMinutes } from './minutes.ts';
import { listShelf, type ShelfBook } from './shelf.ts';
import type { Database } from './tables.ts';

/** A plan and how it is going. `book` is null for any book, and `days` are the minutes that count. */
export type PlanStanding = PlanProgress & { plan: Plan; book: ShelfBook | null; days: DayMinutes[] };

/** The latest to end first. */
export async function listPlans(db: Database, memberId: string): Promise<Plan[]> {
  const plans = (await listDocuments(db, 'plan')).filter((plan) => plan.memberId === memberId);
  return orderBy(plans, ['endDate', 'id'], ['desc']);
}

export async function standingOf(db: Database, plan: Plan, today: Day): Promise<PlanStanding> {
  // Another phone may have taken the book off the shelf while this plan was being made.
  const [book = null] = plan.bookId ? await listShelf(db, plan.memberId, { bookIds: [plan.bookId] }) : [];
  const days = await minutesByDay(db, plan.memberId, { from: plan.startDate, to: plan.endDate, bookId: book?.id });

  return { plan, book, days, ...progressOf(plan, days, today) };
}

export async function currentPlanOf(db: Database, memberId: string, today: Day): Promise<PlanStanding | null> {
  const plan = currentPlan(await listPlans(db, memberId), today);
  return plan ? standingOf(db, plan, today) : null;
}
