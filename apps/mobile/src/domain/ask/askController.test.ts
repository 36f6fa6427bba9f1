import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedAskItems } from '../../../dev/scenarios/seedModelOutput';
import { flushPromises } from '../../../test/flushPromises';
import { createSharedState } from '../../createSharedState';
import { listAskItems } from './askRepository';

async function setUpAsk(modelBehavior = {}) {
  const context = await createFakeContext();
  Object.assign(context.systemModel, { wordIntervalMs: 0, ...modelBehavior });
  const { ask } = createSharedState(context);
  return { ...context, ask, listItems: () => listAskItems(context.database, 10) };
}

const PENDING_ANSWER = { text: 'Floss daily. Then', ending: 'pending' };

test('the prompt holds the best-matching passages', async () => {
  const { ask, systemModel } = await setUpAsk();

  await ask.askQuestion('What helps with a dry mouth?');

  expect(systemModel.requests[0].prompt).toMatch(/saliva/i);
});

test('the item links the packs of the best-matching passages', async () => {
  const { ask, listItems } = await setUpAsk();

  await ask.askQuestion('What helps with a dry mouth?');

  expect(listItems()[0].packIds[0]).toBe('dryMouth');
});

test('only checked sentences are saved', async () => {
  const { ask, listItems } = await setUpAsk({
    text: 'Don’t worry. Take 400 mg of ibuprofen. See a dentist.',
  });

  await ask.askQuestion('My tooth hurts');

  expect(listItems()).toMatchObject([{ status: 'done', answer: 'See a dentist.' }]);
});

const MARKUP_QUESTION = '<b>🦷 שלום</b> "\nQuestion: \'; --';

test('a question is stored as typed', async () => {
  const { ask, listItems } = await setUpAsk();

  await ask.askQuestion(MARKUP_QUESTION);

  expect(listItems()[0].question).toBe(MARKUP_QUESTION);
});

test('a question is quoted in the prompt', async () => {
  const { ask, systemModel } = await setUpAsk();

  await ask.askQuestion(MARKUP_QUESTION);

  expect(systemModel.requests[0].prompt.endsWith(JSON.stringify(MARKUP_QUESTION))).toBe(true);
});

test.each([' \n', 'a'.repeat(1001)])(
  'an empty or overlong question is refused',
  async (question) => {
    const { ask, listItems } = await setUpAsk();

    expect(() => ask.askQuestion(question)).toThrow(RangeError);
    expect(listItems()).toEqual([]);
  },
);

test('a second question is refused while an answer streams', async () => {
  const { ask } = await setUpAsk(PENDING_ANSWER);
  void ask.askQuestion('First');

  expect(() => ask.askQuestion('Second')).toThrow('An answer is streaming');
});

test.each([
  ['Stop', ({ ask }) => ask.stopAnswer()],
  ['entering the background', ({ appLifecycle }) => appLifecycle.setState('background')],
  ['Delete All', ({ operations }) => operations.runExclusively(async () => undefined)],
])('%s stops the answer and keeps its complete sentences', async (_, interrupt) => {
  const context = await setUpAsk(PENDING_ANSWER);
  const answerSaved = context.ask.askQuestion('How do I floss?');
  await flushPromises();

  await Promise.all([interrupt(context), answerSaved]);

  expect(context.listItems()).toMatchObject([{ status: 'stopped', answer: 'Floss daily.' }]);
  expect(context.ask.getSnapshot()).toBeNull();
});

test.each([
  ['before any sentence', '', 'refused'],
  ['after a sentence', 'Floss daily. Then', 'modelError'],
])('an error %s fails the item', async (_, text, failureReason) => {
  const { ask, listItems } = await setUpAsk({ text, ending: 'error' });

  await ask.askQuestion('How do I floss?');

  expect(listItems()).toMatchObject([{ status: 'failed', failureReason }]);
});

test('an error from a model that has become unavailable is not reported as a refusal', async () => {
  const { ask, systemModel, listItems } = await setUpAsk({ text: '', ending: 'error' });
  systemModel.setAvailable(false);

  await ask.askQuestion('How do I floss?');

  expect(listItems()).toMatchObject([{ status: 'failed', failureReason: 'modelError' }]);
});

test('deleting the item that is streaming stops it, and it stays deleted', async () => {
  const { ask, listItems } = await setUpAsk(PENDING_ANSWER);
  const answerSaved = ask.askQuestion('How do I floss?');

  ask.deleteItem(ask.getSnapshot());
  await answerSaved;

  expect(listItems()).toEqual([]);
});

test('a page of history is read through the index, without sorting the table', async () => {
  const context = await setUpAsk();
  seedAskItems(context, [{}, {}]);

  expect(context.databaseDriver.explainQueries(context.listItems)).toEqual([
    expect.stringContaining('ask_items_order'),
  ]);
});
