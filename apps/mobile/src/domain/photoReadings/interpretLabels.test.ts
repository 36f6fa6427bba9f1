import fc from 'fast-check';

import { createFakeLanguageModel } from '../../../dev/fakes/createFakeLanguageModel';
import { VISION_LABELS } from '../../database/schema/photoReadings';
import { interpretLabels } from './interpretLabels';
import { CONDITION_NAMES, getReadingCandidates } from './readingCandidates';

const ALLOWED_CODES = {
  gumErythema: ['K05.10'],
  gumSwelling: ['K05.10'],
  gumRecession: ['K06.010'],
  toothDeposit: ['K03.6'],
  toothStain: ['K03.6', 'K03.7'],
  toothDarkSpot: ['K02.9'],
  toothFracture: ['K03.81'],
};

/** Each name with the code that allows it, or null when no label does. */
const CODES_BY_NAME = {
  gingivitis: 'K05.10',
  'receding gums': 'K06.010',
  tartar: 'K03.6',
  plaque: 'K03.6',
  discoloration: 'K03.7',
  'tooth decay': 'K02.9',
  cavity: 'K02.9',
  'cracked tooth': 'K03.81',
  periodontitis: null,
  cancer: null,
  abscess: null,
  leukoplakia: null,
  thrush: null,
  'canker sore': null,
};

const listAllowedCodes = (labels) => labels.flatMap((label) => ALLOWED_CODES[label] ?? []);
const labelsArbitrary = fc.subarray([...VISION_LABELS], { minLength: 1 });
const options = { signal: new AbortController().signal, onDescriptionChange: () => undefined };

function interpretOutput(
  labels,
  { text = '', json = '{}' },
  onDescriptionChange = () => undefined,
) {
  const model = {
    streamText: async (_, onTextDelta) => [...text].forEach((character) => onTextDelta(character)),
    generateJson: async () => json,
  };
  return interpretLabels(model, labels, { ...options, onDescriptionChange });
}

test('no selection output sets a condition, task or question that the labels do not allow', async () => {
  const { careTasks, questions } = getReadingCandidates(VISION_LABELS);
  const createChoiceArbitrary = (values) =>
    fc.oneof(
      { arbitrary: fc.constantFrom(...values), weight: 4 },
      { arbitrary: fc.jsonValue(), weight: 1 },
    );
  const selection = fc
    .record({
      condition: createChoiceArbitrary([...Object.entries(CONDITION_NAMES).flat(), 'Oral cancer']),
      conditionCode: createChoiceArbitrary(Object.keys(CONDITION_NAMES)),
      careTask: createChoiceArbitrary(careTasks),
      firstQuestion: createChoiceArbitrary(questions),
      secondQuestion: createChoiceArbitrary(questions),
    })
    .map((value) => JSON.stringify(value));
  const truncatedSelection = fc
    .tuple(selection, fc.nat(200))
    .map(([json, length]) => json.slice(0, length));

  await fc.assert(
    fc.asyncProperty(
      labelsArbitrary,
      fc.oneof(selection, truncatedSelection, fc.json(), fc.string()),
      async (labels, json) => {
        const result = await interpretOutput(labels, { json });
        const candidates = getReadingCandidates(labels);

        expect([null, ...listAllowedCodes(labels)]).toContain(result.conditionCode);
        expect(result.conditionName).toBe(CONDITION_NAMES[result.conditionCode] ?? null);
        expect(candidates.careTasks).toContain(result.careTask);
        expect([1, 2]).toContain(new Set(result.questions).size);
        expect(candidates.questions).toEqual(
          expect.arrayContaining(
            result.questions.filter((question) => !question.startsWith('Could you examine')),
          ),
        );
      },
    ),
    { numRuns: 500 },
  );
});

test('no streamed output shows the name of a condition that the labels do not allow', async () => {
  const name = fc
    .tuple(
      fc.constantFrom(...Object.keys(CODES_BY_NAME)),
      fc.constantFrom(
        (text) => text,
        (text) => text.toUpperCase(),
        (text) => `**${text}**`,
        (text) => `${text.slice(0, 3)}*${text.slice(3)}*`,
        (text) => `(“${text}”)`,
        (text) => text.replace(' ', '\n'),
      ),
    )
    .map(([text, decorate]) => decorate(text));
  const filler = fc.oneof(
    fc.constantFrom('This may be', 'It could suggest', '.', '!', ':', '\n', '\n-', 'e.g.'),
    fc.string({ maxLength: 4 }),
  );
  const words = fc.array(
    fc
      .tuple(fc.oneof(name, filler, filler), fc.constantFrom(' ', ' ', ''))
      .map((parts) => parts.join('')),
    { maxLength: 12 },
  );

  await fc.assert(
    fc.asyncProperty(labelsArbitrary, words, async (labels, parts) => {
      const shownTexts = [];
      await interpretOutput(labels, { text: `This may be ${parts.join('')}.` }, (text) =>
        shownTexts.push(text),
      );

      const disallowedNames = Object.keys(CODES_BY_NAME).filter(
        (key) => !listAllowedCodes(labels).includes(CODES_BY_NAME[key]),
      );
      expect(shownTexts.join('\n')).not.toMatch(
        new RegExp(`\\b(${disallowedNames.join('|').replaceAll(' ', '\\s+')})\\b`, 'i'),
      );
    }),
    { numRuns: 1000 },
  );
});

test('code assigns the code of a valid selection', async () => {
  const result = await interpretOutput(['toothDarkSpot'], { json: '{"condition":"Tooth decay"}' });

  expect(result).toMatchObject({ conditionName: 'Tooth decay', conditionCode: 'K02.9' });
});

test.each([
  ['softTissueUlcer', 'sore'],
  ['softTissuePatch', 'red or white patch'],
  ['softTissueLump', 'lump'],
])('%s gets the first question whatever the model selects', async (label, noun) => {
  const [firstQuestion, secondQuestion] = getReadingCandidates(['gumErythema']).questions;

  const result = await interpretOutput(['gumErythema', label], {
    json: JSON.stringify({ firstQuestion, secondQuestion }),
  });

  expect(result.questions).toEqual([`Could you examine the ${noun} in my photo?`, firstQuestion]);
});

test('a description keeps only the sentences that the labels support', async () => {
  const text = 'The gums may look red. One tooth may be chipped.';

  const { description } = await interpretOutput(['gumErythema'], { text });

  expect(description).toBe('The gums may look red.');
});

test('the text model is given no site for a sore', async () => {
  const model = Object.assign(createFakeLanguageModel(), { wordIntervalMs: 0 });

  await interpretLabels(model, ['softTissueUlcer'], options);

  expect(model.requests[0].prompt).toContain('noticed: a sore in the mouth.');
});

test('the text model is told to state no location, size or cause', async () => {
  const model = Object.assign(createFakeLanguageModel(), { wordIntervalMs: 0 });

  await interpretLabels(model, ['gumErythema'], options);

  expect(model.requests[0].instructions).toContain('no location, size or cause');
});

test('the text model gets no image', async () => {
  const model = Object.assign(createFakeLanguageModel(), { wordIntervalMs: 0 });

  await interpretLabels(model, ['gumErythema'], options);

  expect(model.requests.filter((request) => request.imageUri)).toEqual([]);
});
