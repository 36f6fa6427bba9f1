import fc from 'fast-check';

import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { failStatements } from '../../../test/failStatements';
import {
  addCostItem,
  changeCurrency,
  deleteCostItem,
  updateCostItem,
} from '../costEstimate/costEdits';
import { getCostList } from '../costEstimate/costRepository';
import {
  addVisitQuestion,
  deleteVisitQuestion,
  moveVisitQuestion,
  setQuestionAsked,
  updateVisitQuestion,
} from '../visitQuestions/visitQuestionEdits';
import { getVisitQuestion, listOpenQuestions } from '../visitQuestions/visitQuestionRepository';
import { createUndoStack } from './createUndoStack';

let context;
let firstStack;
let secondStack;
let questionId;

const readQuestion = () => getVisitQuestion(context.database, questionId);
const readCostItems = () => getCostList(context.database, 'USD').items;
const editQuestion = (stack, fields) =>
  stack.pushEdit(updateVisitQuestion(context, questionId, fields));
const undoQuestionEdit = (stack) => stack.undoEdit('visitQuestions')?.status;

beforeEach(async () => {
  context = await createFakeContext();
  firstStack = createUndoStack(context);
  secondStack = createUndoStack(context);
  addVisitQuestion(context, { text: 'Original' });
  addCostItem(context, { name: 'Crown', costMinor: 1999, coveragePct: 50 });
  questionId = listOpenQuestions(context.database)[0].id;
});

describe('one window', () => {
  test('several undos in a row revert edits to one record', () => {
    editQuestion(firstStack, { text: 'Second' });
    editQuestion(firstStack, { text: 'Third' });
    firstStack.pushEdit(deleteVisitQuestion(context, questionId));

    const texts = [1, 2, 3].map(() => {
      undoQuestionEdit(firstStack);
      return readQuestion().text;
    });

    expect(texts).toEqual(['Third', 'Second', 'Original']);
  });

  test('an undo increases updatedAt', () => {
    editQuestion(firstStack, { text: 'Second' });
    const editedAt = readQuestion().updatedAt;

    undoQuestionEdit(firstStack);

    expect(readQuestion().updatedAt.getTime()).toBeGreaterThan(editedAt.getTime());
  });

  test('an edit that changes nothing is not undoable', () => {
    editQuestion(firstStack, { text: 'Original' });

    expect(firstStack.undoEdit('visitQuestions')).toBeNull();
  });

  test('an undo leaves the edits of another scope alone', () => {
    editQuestion(firstStack, { text: 'Second' });
    firstStack.pushEdit(deleteCostItem(context, readCostItems()[0].id));

    undoQuestionEdit(firstStack);

    expect([readQuestion().text, readCostItems()]).toEqual(['Original', []]);
  });

  test('undoing a currency change restores the rounded decimals', () => {
    firstStack.pushEdit(changeCurrency(context, 'JPY'));

    firstStack.undoEdit('costEstimate');

    expect(readCostItems()).toMatchObject([{ currency: 'USD', costMinor: 1999 }]);
  });

  test('an undo whose write fails can be retried', () => {
    editQuestion(firstStack, { text: 'Second' });
    failStatements(context.databaseDriver, 'COMMIT');
    expect(() => undoQuestionEdit(firstStack)).toThrow('disk is full');
    context.databaseDriver.onStatement = null;

    undoQuestionEdit(firstStack);

    expect(readQuestion().text).toBe('Original');
  });

  test('undoing any sequence of edits restores the list', () => {
    const editFunctions = [
      (_id, value) => addVisitQuestion(context, { text: `Added ${value}` }),
      (id, value) => updateVisitQuestion(context, id, { text: `Edited ${value}` }),
      (id, value) => moveVisitQuestion(context, id, value),
      (id) => setQuestionAsked(context, id, true),
      (id) => deleteVisitQuestion(context, id),
    ];
    for (const text of ['B', 'C']) addVisitQuestion(context, { text });
    const readList = () =>
      listOpenQuestions(context.database).map((question) => ({ ...question, updatedAt: null }));
    const initialList = readList();

    fc.assert(
      fc.property(
        fc.array(fc.tuple(fc.constantFrom(...editFunctions), fc.nat(), fc.nat(3))),
        (steps) => {
          for (const [applyEdit, index, value] of steps) {
            const questions = readList();
            if (questions.length > 0)
              firstStack.pushEdit(applyEdit(questions[index % questions.length].id, value));
          }
          while (firstStack.getSnapshot().length > 0) undoQuestionEdit(firstStack);
          expect(readList()).toEqual(initialList);
        },
      ),
      { numRuns: 40 },
    );
  });
});

describe('two windows', () => {
  test('edits to different fields of one question both survive', () => {
    editQuestion(firstStack, { text: 'From the first' });
    editQuestion(secondStack, { answer: 'From the second' });

    expect(readQuestion()).toMatchObject({ text: 'From the first', answer: 'From the second' });
  });

  test('edits to different fields of one cost item both survive', () => {
    const [{ id }] = readCostItems();

    firstStack.pushEdit(updateCostItem(context, id, { costMinor: 5000 }));
    secondStack.pushEdit(updateCostItem(context, id, { coveragePct: 80 }));

    expect(readCostItems()).toMatchObject([{ costMinor: 5000, coveragePct: 80 }]);
  });

  test('a window cannot undo the other’s edit', () => {
    editQuestion(secondStack, { text: 'From the second' });

    expect(firstStack.undoEdit('visitQuestions')).toBeNull();
  });

  test('undo is refused after the other window edits the record', () => {
    editQuestion(firstStack, { text: 'From the first' });
    editQuestion(secondStack, { text: 'From the second' });

    expect(undoQuestionEdit(firstStack)).toBe('changedElsewhere');
    expect(readQuestion().text).toBe('From the second');
  });

  test('repeated undo stops at the other window’s edit', () => {
    editQuestion(firstStack, { text: 'Before' });
    editQuestion(secondStack, { text: 'From the second' });
    editQuestion(firstStack, { text: 'After' });

    expect([undoQuestionEdit(firstStack), undoQuestionEdit(firstStack)]).toEqual([
      'undone',
      'changedElsewhere',
    ]);
    expect(readQuestion().text).toBe('From the second');
  });

  test('undo does not restore a record that the other window deleted', () => {
    editQuestion(firstStack, { text: 'From the first' });
    secondStack.pushEdit(deleteVisitQuestion(context, questionId));

    expect(undoQuestionEdit(firstStack)).toBe('deletedElsewhere');
    expect(readQuestion()).toBeUndefined();
  });

  test('the other window’s edit to another record does not block undo', () => {
    editQuestion(firstStack, { text: 'From the first' });
    secondStack.pushEdit(addVisitQuestion(context, { text: 'Another' }));

    expect(undoQuestionEdit(firstStack)).toBe('undone');
  });

  test('an item restored after the other window changed the currency is listed in that currency', () => {
    firstStack.pushEdit(deleteCostItem(context, readCostItems()[0].id));
    secondStack.pushEdit(changeCurrency(context, 'JPY'));

    firstStack.undoEdit('costEstimate');

    expect(readCostItems()).toMatchObject([{ currency: 'JPY', costMinor: 20 }]);
  });
});
