import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { formatVisitQuestions } from './formatVisitQuestions';
import {
  addVisitQuestion,
  moveVisitQuestion,
  setNextVisitDate,
  setQuestionAsked,
} from './visitQuestionEdits';
import {
  countOpenQuestions,
  getNextVisitDate,
  hasOpenQuestion,
  listAskedQuestions,
  listOpenQuestions,
} from './visitQuestionRepository';

let context;
const listOpenTexts = () => listOpenQuestions(context.database).map(({ text }) => text);

function addQuestions(...texts) {
  for (const text of texts) addVisitQuestion(context, { text });
  return listOpenQuestions(context.database).map(({ id }) => id);
}

beforeEach(async () => {
  context = await createFakeContext();
});

test.each(['Is this OK? 🦷', 'هل هذا طبيعي؟', '<b>bold</b>', "'; --", '🦷'.repeat(300)])(
  'the text %s is stored as typed',
  (text) => {
    addQuestions(text);

    expect(listOpenTexts()).toEqual([text]);
  },
);

test.each([' ', 'x'.repeat(301)])('the text "%s" is refused', (text) => {
  expect(() => addQuestions(text)).toThrow('Invalid visit question');
});

test.each([
  [0, 2, ['B', 'C', 'A']],
  [2, 0, ['C', 'A', 'B']],
  [0, -1, ['A', 'B', 'C']],
  [2, 3, ['A', 'B', 'C']],
])('moving index %d to %d gives %j', (sourceIndex, targetIndex, expectedTexts) => {
  const questionIds = addQuestions('A', 'B', 'C');

  moveVisitQuestion(context, questionIds[sourceIndex], targetIndex);

  expect(listOpenTexts()).toEqual(expectedTexts);
});

test('an asked question no longer counts as open', () => {
  const [questionId] = addQuestions('A', 'B');

  setQuestionAsked(context, questionId, true);

  expect(countOpenQuestions(context.database)).toBe(1);
  expect(hasOpenQuestion(context.database, 'A')).toBe(false);
});

test('a question from a deleted reading is saved without the link', () => {
  addVisitQuestion(context, { text: 'A', sourceReadingId: 'deleted-reading' });

  expect(listOpenQuestions(context.database)).toMatchObject([{ text: 'A', sourceReadingId: null }]);
});

test('the next visit date lasts through its own day', () => {
  setNextVisitDate(context, '2027-02-02');

  expect(getNextVisitDate(context.database, '2027-02-02')).toBe('2027-02-02');
  expect(getNextVisitDate(context.database, '2027-02-03')).toBeNull();
});

test('no list query scans or sorts the asked history', () => {
  const planSteps = context.databaseDriver.explainQueries(() => {
    listOpenQuestions(context.database);
    listAskedQuestions(context.database, 10);
    countOpenQuestions(context.database);
  });

  expect(planSteps.filter((step) => !step.startsWith('SEARCH'))).toEqual([]);
});

test('the shared text numbers open questions and includes answers', () => {
  addQuestions('A?', 'B?');
  addVisitQuestion(context, { text: 'C?', answer: 'Yes', asked: true });

  const sharedText = formatVisitQuestions(
    listOpenQuestions(context.database),
    listAskedQuestions(context.database, 10),
    'February 2, 2027',
  );

  expect(sharedText).toBe(
    'Questions for my dentist\nNext visit: February 2, 2027\n\n1. A?\n2. B?\n\nAlready asked\n• C?\n   Answer: Yes',
  );
});
