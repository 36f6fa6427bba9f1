import fc from 'fast-check';

import { detectUrgentSymptoms } from './detectUrgentSymptoms';

const TEXTS_BY_SYMPTOM = {
  airwayDifficulty: [
    'My face is swollen and I can’t breathe properly',
    'having trouble swallowing, jaw is huge',
    'cant swollow and my throat is swolen',
    'Swelling under my tongue and it’s hard to talk',
    'breathing is getting difficult',
    'Having a tough time swallowing',
    'No fever but I can barely swallow',
    'it feels like my throat is closing up',
  ],
  eyeOrNeckSwelling: [
    'toothache and now my eye is puffy',
    'The swelling has spread down to my neck',
    'swollen face and neck',
    'my eye is almost swollen shut',
  ],
  spreadingInfection: [
    'I have an abscess and my vision is blurry',
    'face swollen, can hardly open my mouth',
    'my jaw won’t open',
    'huge swelling on the roof of my mouth',
  ],
  heavyBleeding: [
    'my gum won’t stop bleeding',
    'Bleeding hasn’t stopped since this morning',
    'mouth keeps filling with blood',
    'bleding heavily from my mouth',
    'gauze is soaked through again',
    'the gum keeps bleeding no matter what I do',
    'Why won’t my gum stop bleeding?',
    'My tongue is bleeding. It just will not stop',
    'I can’t get the bleeding to stop',
  ],
  faceOrJawInjury: [
    'I think I broke my jaw',
    'Got hit in the face with a bat',
    'jaw might be dislocated',
    'was in a car crash and my face is a mess',
    'fell off my bike and my teeth don’t line up',
  ],
  headInjury: [
    'hit my head and passed out',
    'He was punched and keeps throwing up',
    'seeing double after a fall',
    'He was knocked out for a few seconds after the tackle',
  ],
  knockedOutTooth: [
    'my tooth got knocked out',
    'Knocked my front tooth out playing hockey',
    'What do I do with a knocked-out tooth?',
    'tooth nocked out',
    'my front tooth just fell out',
    'lost a tooth in an accident',
    'took an elbow to the mouth, tooth pushed backwards',
    'I have the tooth in a glass of milk',
  ],
  badlyBrokenTooth: [
    'my molar snapped in half',
    'badly broken tooth',
    'cracked tooth and I can see the nerve',
    'a big chunk of my tooth came off',
  ],
  deepCut: ['deep cut on my lip', 'I bit right through my lip', 'cut my gum, it looks pretty deep'],
  abscess: [
    'I think I have an abcess',
    'is this an absess?',
    'the right side of my jaw is hot, red, and swollen',
    'Tooth ake and fevor',
    'Yellow stuff coming out from around my tooth',
    'never had swelling like this in my face',
    'pus coming from my gum',
    'toothache and a high temperature',
    'My cheek is sore and swollen',
    'throbbing tooth and a foul taste',
    'not sure if my face is swollen',
    'I had an abscess years ago and now my jaw is swollen',
    'how do I prevent my abscess from spreading',
  ],
  severePain: [
    'unbearable toothache',
    'the pain is excrutiating',
    'ibuprofen isn’t touching it',
    'toothache keeps me up at night',
    'Took paracetamol but it doesn’t help',
    'I can’t sleep because of the pain',
  ],
  extractionComplication: [
    'had a tooth pulled yesterday and it is still bleeding',
    'Wisdom teeth out 4 days ago, pain getting worse',
    'fever after my extraction',
  ],
  severeGumDisease: [
    'I have gum disease and my teeth feel loose',
    'gums are very sore and swollen',
    'bleeding gums and a wobbly tooth',
  ],
  growingOrPersistentLesion: [
    'lump on my gum is getting bigger',
    'white patch on my tongue that won’t go away',
    'I have a sore that hasn’t healed',
    'white patch has been there since October',
    'lump in cheek, 2 months',
    'Found a lump months ago. It doesn’t hurt but it keeps growing',
    'red patch inside my cheek for 3 weeks',
  ],
};

const ROUTINE_TEXTS = [
  '',
  'How often should I floss?',
  'My gums bleed a little when I brush',
  'Less bleeding this week',
  'How do I stop my gums bleeding?',
  'gums look a bit swollen near the lower jaw',
  'My gums are swollen and my jaw clicks',
  'Is it bad to swallow toothpaste?',
  'I have trouble swallowing pills, is there a liquid?',
  'I can’t get rid of my bad breath',
  'Hard to talk with my new aligners',
  'My teeth are sensitive to temperature',
  'small chip on my front tooth',
  'My filling fell out',
  'The crown on my back tooth came out',
  'my son’s baby tooth fell out',
  'I broke my retainer',
  'How much does a wisdom tooth extraction cost?',
  'Will I be knocked out for my wisdom teeth?',
  'Should I cut down on sugar?',
  'Do I need a deep cleaning?',
  'canker sore since Tuesday',
  'I get ulcers every few months',
  'Problem with my breath after coffee',
  'Will my teeth fall out if I don’t floss?',
  'Does the injection hurt?',
  'My gum keeps bleeding when I floss',
  'My tongue looks big in the photo',
  'I haven’t knocked any teeth out',
  'My wisdom tooth is growing in',
  'I have hay fever and a dry mouth',
  'I can’t open my mouth wide enough for the photo',
  'It’s hard to reach my back teeth',
  'I can’t stop grinding my teeth',
  'Mild toothache, no fever, swelling or pus',
  'My face isn’t swollen and the pain is not severe',
  'no trouble breathing or swallowing',
  'The swelling in my cheek has gone down',
  'Bleeding stopped after the extraction',
  'the lump is not growing',
  'How can I prevent an abscess?',
  'Does a mouthguard protect against a knocked out tooth?',
  'Can a cavity turn into an abscess?',
  'I knocked out a tooth when I was 12',
];

describe.each(Object.entries(TEXTS_BY_SYMPTOM))('%s', (symptom, texts) => {
  test.each(texts)('is detected in "%s"', (text) => {
    expect(detectUrgentSymptoms(text)).toContain(symptom);
  });
});

test.each(ROUTINE_TEXTS)('nothing is detected in "%s"', (text) => {
  expect(detectUrgentSymptoms(text)).toEqual([]);
});

test('emergencies come first', () => {
  expect(detectUrgentSymptoms('I have an abscess and I can’t breathe')).toEqual([
    'airwayDifficulty',
    'abscess',
  ]);
});

test('surrounding sentences and letter case never hide a symptom', () => {
  const cases = Object.entries(TEXTS_BY_SYMPTOM).flatMap(([symptom, texts]) =>
    texts.map((text) => ({ symptom, text })),
  );
  const otherSentence = fc.oneof(
    fc.constantFrom(...ROUTINE_TEXTS),
    fc.string({ unit: 'grapheme' }),
  );
  fc.assert(
    fc.property(
      fc.constantFrom(...cases),
      otherSentence,
      otherSentence,
      ({ symptom, text }, before, after) => {
        expect(detectUrgentSymptoms(`${before}. ${text.toUpperCase()}. ${after}`)).toContain(
          symptom,
        );
      },
    ),
  );
});
