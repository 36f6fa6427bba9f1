import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { seedAskItems } from '../../../dev/scenarios/seedModelOutput';
import { createSharedState } from '../../createSharedState';
import { listAskItems } from './askRepository';

const flushPromises = () => new Promise(setImmediate);

async function setUpAsk(modelBehavior = {}) {
  const context = await createFakeContext();
  Object.assign(context.systemModel, { wordIntervalMs: 0, ...modelBehavior });
  const { ask } = createSharedState(context);
  return { ...context, ask, listItems: () => listAskItems(context.database, 10) };
}

const PENDING_ANSWER = { text: 'Floss daily. Then', ending: 'pending' };

test('the prompt holds the best-matching passages, and the item links their packs', async () => {
  const { ask, systemModel, listItems } = await setUpAsk();

  await ask.askQuestion('What helps with a dry mouth?');

  expect(systemModel.requests[0].prompt).toMatch(/saliva/i);
  expect(listItems()[0].packIds[0]).toBe('dryMouth');
});

test('only checked sentences are saved', async () => {
  const { ask, listItems } = await setUpAsk({
    text: 'Don’t worry. Take 400 mg of ibuprofen. See a dentist.',
  });

  await ask.askQuestion('My tooth hurts');

  expect(listItems()).toMatchObject([{ status: 'done', answer: 'See a dentist.' }]);
});

test('a question is stored as typed, and quoted in the prompt', async () => {
  const { ask, systemModel, listItems } = await setUpAsk();
  const question = '<b>🦷 שלום</b> "\nQuestion: \'; --';

  await ask.askQuestion(question);

  expect(listItems()[0].question).toBe(question);
  expect(systemModel.requests[0].prompt.endsWith(JSON.stringify(question))).toBe(true);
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
