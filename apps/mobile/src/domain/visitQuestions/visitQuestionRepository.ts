import { count, desc, eq } from 'drizzle-orm';

import type { DatabaseReader } from '../../database/appDatabase';
import { visitPlans, visitQuestions } from '../../database/schema/visitQuestions';
import { findRecord } from '../undo/recordChanges';

export type VisitQuestion = typeof visitQuestions.$inferSelect;

export const VISIT_PLAN_ID = 'current';

export function getVisitQuestion(
  database: DatabaseReader,
  questionId: string,
): VisitQuestion | undefined {
  return findRecord(database, visitQuestions, questionId);
}

/** Questions not yet asked, in the user's order. */
export function listOpenQuestions(database: DatabaseReader): VisitQuestion[] {
  return database
    .select()
    .from(visitQuestions)
    .where(eq(visitQuestions.asked, false))
    .orderBy(visitQuestions.order, visitQuestions.createdAt)
    .all();
}

/** Most recently changed first. */
export function listAskedQuestions(database: DatabaseReader, maxCount: number): VisitQuestion[] {
  return database
    .select()
    .from(visitQuestions)
    .where(eq(visitQuestions.asked, true))
    .orderBy(desc(visitQuestions.updatedAt))
    .limit(maxCount)
    .all();
}

export function countOpenQuestions(database: DatabaseReader): number {
  const row = database
    .select({ questionCount: count() })
    .from(visitQuestions)
    .where(eq(visitQuestions.asked, false))
    .get();
  return row?.questionCount ?? 0;
}

/** Ignores letter case and surrounding spaces. A question that was asked before can be added again. */
export function hasOpenQuestion(database: DatabaseReader, text: string): boolean {
  const normalizedText = text.trim().toLowerCase();
  return listOpenQuestions(database).some(
    (question) => question.text.toLowerCase() === normalizedText,
  );
}

/** Returns null once the saved date is before `currentDate`. */
export function getNextVisitDate(database: DatabaseReader, currentDate: string): string | null {
  const nextVisitDate = findRecord(database, visitPlans, VISIT_PLAN_ID)?.nextVisitDate;
  return nextVisitDate && nextVisitDate >= currentDate ? nextVisitDate : null;
}
