import type { DatabaseReader } from '../../database/appDatabase';
import { readings } from '../../database/schema/photoReadings';
import { visitPlans, visitQuestions } from '../../database/schema/visitQuestions';
import type { DomainContext } from '../domainContext';
import type { UndoableEdit } from '../undo/createUndoStack';
import {
  deleteRecord,
  findRecord,
  insertRecord,
  type RecordChange,
  updateRecord,
} from '../undo/recordChanges';
import { validateVisitQuestion, type VisitQuestionFields } from './visitQuestionFields';
import {
  getVisitQuestion,
  listOpenQuestions,
  VISIT_PLAN_ID,
  type VisitQuestion,
} from './visitQuestionRepository';

type EditContext = Pick<DomainContext, 'database' | 'clock' | 'randomSource'>;

interface NewVisitQuestion extends Partial<VisitQuestionFields> {
  text: string;
  sourceReadingId?: string | null;
}

export function addVisitQuestion(
  { database, clock, randomSource }: EditContext,
  { text, answer = '', asked = false, sourceReadingId = null }: NewVisitQuestion,
): UndoableEdit {
  assertValidQuestion({ text, answer });
  const currentTime = clock.getCurrentTime();
  const change = database.write((transaction) =>
    insertRecord(transaction, visitQuestions, {
      id: randomSource.generateUuid(),
      text: text.trim(),
      answer: answer.trim(),
      asked,
      sourceReadingId: resolveReadingId(transaction, sourceReadingId),
      order: (listOpenQuestions(transaction).at(-1)?.order ?? -1) + 1,
      createdAt: currentTime,
      updatedAt: currentTime,
    }),
  );
  return createEdit('Question added', [change]);
}

/** Pass only the fields that the user changed, so that another window's edits to the rest survive. */
export function updateVisitQuestion(
  { database, clock }: EditContext,
  questionId: string,
  fields: Partial<VisitQuestionFields>,
): UndoableEdit {
  const changes = database.write((transaction) => {
    const question = requireVisitQuestion(transaction, questionId);
    const { text, answer, asked } = { ...question, ...fields };
    assertValidQuestion({ text, answer });
    return updateRecord(
      transaction,
      visitQuestions,
      question,
      { text: text.trim(), answer: answer.trim(), asked },
      clock.getCurrentTime(),
    );
  });
  return createEdit('Question saved', changes);
}

export function setQuestionAsked(
  context: EditContext,
  questionId: string,
  asked: boolean,
): UndoableEdit {
  const { changes } = updateVisitQuestion(context, questionId, { asked });
  return createEdit(asked ? 'Marked as asked' : 'Marked as not asked', changes);
}

/** `targetIndex` is a position among the open questions. */
export function moveVisitQuestion(
  { database, clock }: EditContext,
  questionId: string,
  targetIndex: number,
): UndoableEdit {
  const changes = database.write((transaction) => {
    const questions = listOpenQuestions(transaction);
    const sourceIndex = questions.findIndex(({ id }) => id === questionId);
    if (sourceIndex === -1 || sourceIndex === targetIndex || !questions[targetIndex]) return [];
    questions.splice(targetIndex, 0, ...questions.splice(sourceIndex, 1));
    return questions.flatMap((question, order) =>
      updateRecord(transaction, visitQuestions, question, { order }, clock.getCurrentTime()),
    );
  });
  return createEdit('Question moved', changes);
}

export function deleteVisitQuestion({ database }: EditContext, questionId: string): UndoableEdit {
  const changes = database.write((transaction) => {
    const question = getVisitQuestion(transaction, questionId);
    if (!question) return [];
    const getRestoredRow = (reader: DatabaseReader): VisitQuestion => ({
      ...question,
      sourceReadingId: resolveReadingId(reader, question.sourceReadingId),
    });
    return [deleteRecord(transaction, visitQuestions, question, getRestoredRow)];
  });
  return createEdit('Question deleted', changes);
}

export function setNextVisitDate(
  { database, clock }: EditContext,
  nextVisitDate: string | null,
): UndoableEdit {
  const currentTime = clock.getCurrentTime();
  const changes = database.write((transaction) => {
    const plan = findRecord(transaction, visitPlans, VISIT_PLAN_ID);
    if (plan) return updateRecord(transaction, visitPlans, plan, { nextVisitDate }, currentTime);
    return [
      insertRecord(transaction, visitPlans, {
        id: VISIT_PLAN_ID,
        nextVisitDate,
        createdAt: currentTime,
        updatedAt: currentTime,
      }),
    ];
  });
  return createEdit(nextVisitDate ? 'Visit date saved' : 'Visit date removed', changes);
}

function requireVisitQuestion(database: DatabaseReader, questionId: string): VisitQuestion {
  const question = getVisitQuestion(database, questionId);
  if (!question) throw new Error(`Visit question not found: questionId=${questionId}`);
  return question;
}

/** Returns null for a reading that has been deleted, since the question outlives it. */
function resolveReadingId(database: DatabaseReader, readingId: string | null): string | null {
  return readingId && findRecord(database, readings, readingId) ? readingId : null;
}

function assertValidQuestion(fields: Pick<VisitQuestionFields, 'text' | 'answer'>): void {
  if (Object.values(validateVisitQuestion(fields)).some(Boolean)) {
    throw new Error(
      `Invalid visit question: textLength=${fields.text.trim().length}, answerLength=${fields.answer.trim().length}`,
    );
  }
}

function createEdit(description: string, changes: readonly RecordChange[]): UndoableEdit {
  return { scope: 'visitQuestions', description, changes };
}
