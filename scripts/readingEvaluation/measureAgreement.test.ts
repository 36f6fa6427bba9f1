import { measureAgreement } from './measureAgreement';

const createReference = (file, decayBoxes) => ({
  file,
  publisher_labels: { decay_boxes: decayBoxes },
  model_labelled: { visible_features: [] },
});
const darkSpot = { photoSubject: 'mouth', visionLabels: ['toothDarkSpot'] };
const getDecayAgreement = (references, observations) =>
  measureAgreement(references, new Map(Object.entries(observations))).find(({ name }) =>
    name.includes('decay'),
  );

test('a photo without annotations is left out of the decay agreement', () => {
  const references = [createReference('a.jpg', [{}]), createReference('b.jpg', null)];

  expect(getDecayAgreement(references, { 'a.jpg': darkSpot, 'b.jpg': darkSpot })).toMatchObject({
    matchCount: 1,
    photoCount: 1,
  });
});

test('a failed reading counts as a miss', () => {
  expect(getDecayAgreement([createReference('a.jpg', [{}])], { 'a.jpg': null })).toMatchObject({
    matchCount: 0,
    photoCount: 1,
  });
});
