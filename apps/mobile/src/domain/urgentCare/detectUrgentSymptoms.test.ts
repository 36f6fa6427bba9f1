import fc from 'fast-check';

import { STARTER_QUESTION_GROUPS } from '../../content/starterQuestions';
import { URGENCY_TIERS } from '../../content/urgentHelp';
import { detectUrgentSymptoms } from './detectUrgentSymptoms';

const TEXTS_BY_SYMPTOM = {
  airwayDifficulty: [
    'My face is swollen and I can’t breathe properly',
    'having trouble swallowing, jaw is huge',
    'cant swollow and my throat is swolen',
    'Swelling under my tongue and it’s hard to talk',
    'breathing is getting difficult',
    'feels like my throat is narrowing',
    'Having a tough time swallowing',
    'No fever but I can barely swallow',
    'it feels like my throat is closing up',
    'i keep drooling because swallowing hurts too much, bad molar',
    'cant even get water down, mouth is swollen',
  ],
  eyeOrNeckSwelling: [
    'toothache and now my eye is puffy',
    'The swelling has spread down to my neck',
    'swollen face and neck',
    'my eye is almost swollen shut',
    'left eye is nearly closed and my top tooth aches',
    'the swelling from my tooth has moved down to my neck',
    'my neck is thick and tender on the side with the bad tooth',
  ],
  spreadingInfection: [
    'I have an abscess and my vision is blurry',
    'face swollen, can hardly open my mouth',
    'my jaw won’t open',
    'only able to open my mouth about 1cm',
    'everything under my jaw is rock hard',
    'my tongue, which I bit last night and iced, is swollen',
    'I think the infection has gone to my jaw',
    'huge swelling on the roof of my mouth',
  ],
  heavyBleeding: [
    'my gum won’t stop bleeding',
    'Bleeding hasn’t stopped since this morning',
    'mouth keeps filling with blood',
    'bleding heavily from my mouth',
    'gauze is soaked through again',
    'my pillow is covered in blood from my mouth',
    'on warfarin and my gum has bled since lunch',
    'the gum keeps bleeding no matter what I do',
    'Why won’t my gum stop bleeding?',
    'My tongue is bleeding. It just will not stop',
    'I can’t get the bleeding to stop',
  ],
  faceOrJawInjury: [
    'I think I broke my jaw',
    'Got hit in the face with a bat',
    'jaw might be dislocated',
    'took a baseball to the face',
    'Came off my horse and landed face first',
    'my jaw won’t close right',
    'was in a car crash and my face is a mess',
    'fell off my bike and my teeth don’t line up',
  ],
  headInjury: [
    'hit my head and passed out',
    'He was punched and keeps throwing up',
    'seeing double after a fall',
    'I got hit and can’t remember anything',
    'He was knocked out for a few seconds after the tackle',
  ],
  emergencyConcern: ['do I need to go to A&E for this tooth', 'Is this an emergency?'],
  knockedOutTooth: [
    'tooth is on the pavement, should I wash it',
    'my 9 yr old lost his adult tooth on the trampoline',
    'my tooth got knocked out',
    'Knocked my front tooth out playing hockey',
    'What do I do with a knocked-out tooth?',
    'tooth nocked out',
    'my front tooth just fell out',
    'lost a tooth in an accident',
    'just lost a tooth skateboarding',
    'took an elbow to the mouth, tooth pushed backwards',
    'I have the tooth in a glass of milk',
  ],
  badlyBrokenTooth: [
    'my molar snapped in half',
    'badly broken tooth',
    'bit into a bagel and half the tooth came away',
    'only a stump left after it broke',
    'cracked tooth and I can see the nerve',
    'a big chunk of my tooth came off',
  ],
  deepCut: [
    'the hole in my lip is gaping',
    'deep cut on my lip',
    'I bit right through my lip',
    'cut my gum, it looks pretty deep',
  ],
  abscess: [
    'I think I have an abcess',
    'is this an absess?',
    'my cheek looks like I have a golf ball in it',
    'Had a root canal on Friday. Today the left side of my face is massive.',
    'chills and sweats with a bad tooth',
    'Toothache + 38.7',
    'gum has a big yellow head on it',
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
    'the pain won’t ease whatever I take',
    'Pain so strong I nearly passed out',
    'Ive had 8 nurofen today and no change',
    'I cannot deal with this pain any more',
    'naproxen only gives me 20 minutes of relief',
    'pacing the floor at 4am with toothache',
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
    'the hole where my tooth was hurts and smells',
  ],
  severeGumDisease: [
    'I have gum disease and my teeth feel loose',
    'gums are very sore and swollen',
    'bleeding gums and a wobbly tooth',
    'teeth are getting loose',
  ],
  growingOrPersistentLesion: [
    'lump on my gum is getting bigger',
    'white patch on my tongue that won’t go away',
    'I have a sore that hasn’t healed',
    'white patch has been there since October',
    'lump in cheek, 2 months',
    'patch on my cheek is getting wider',
    'Found a lump. It has changed.',
    'white line on side of tongue, 5 weeks now',
    'Found a lump months ago. It doesn’t hurt but it keeps growing',
    'red patch inside my cheek for 3 weeks',
  ],
};

const ROUTINE_TEXTS = [
  '',
  'How often should I floss?',
  'My gums bleed a little when I brush',
  'Less bleeding this week',
  'gums still bleed sometimes',
  'Is it a problem that my gums bleed?',
  'I can’t chew ice, it hurts my teeth',
  'my 6 year old has a loose tooth',
  'I only take ibuprofen now and then',
  'what does the hospital charge for wisdom teeth',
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

test.each(STARTER_QUESTION_GROUPS.flatMap(({ questions }) => questions))(
  'the starter question "%s" is routine',
  (text) => {
    expect(detectUrgentSymptoms(text)).toEqual([]);
  },
);

test.each(URGENCY_TIERS.filter(({ id }) => id !== 'prompt').flatMap(({ signs }) => signs))(
  'the urgent-help sign "%s" is detected',
  (text) => {
    expect(detectUrgentSymptoms(text)).not.toEqual([]);
  },
);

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
