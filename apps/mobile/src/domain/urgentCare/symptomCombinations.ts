import { compilePattern } from './compilePattern';
import type { UrgentSymptom } from './urgentSymptom';

/**
 * Kinds of term that are urgent together, in any order and at any distance. They catch the
 * phrasings that no word-order pattern in `symptomFindings.ts` foresees.
 */
interface Combination {
  symptom: UrgentSymptom;
  allOf: readonly string[];
  /** Marks the routine reading of the same terms. */
  noneOf?: string;
}

/** Swollen gums alone are routine. */
const SWELLING = '(?<!GUM (?:[a-z]+ ){0,4})SWELLING(?! (?:[a-z]+ ){0,3}GUM)';
const ENLARGEMENT =
  '(?:FACE|JAW|NECK|TONGUE|LIP|EYE) (?:[a-z]+ ){0,5}(?:LARGE|GROWING|thick|fat|pushed up|raised)';
const INFECTION = 'ABSCESS|INFECTION|DISCHARGE';
const TOOTHACHE =
  'TOOTH (?:[a-z]+ ){0,3}(?:PAIN|AGONY|bad)|(?:PAIN|bad|rotten|dead) (?:\\w+ ){0,3}TOOTH';
const AIRWAY =
  'BREATHE|SWALLOW|SPEAK|airway|voice|drool\\w*|dribbl\\w+|chok\\w+|DIFFICULTY (?:\\w+ ){0,3}(?:drink\\w*|words|air|down)';
const SYSTEMIC_SIGN =
  'FEVER|FAINTED|VOMITING|sweat\\w*|shak(?:ing|y)|dizzy|light ?headed|heart (?:is )?(?:racing|PAIN)';
const BLOOD_LOSS =
  'HEAVY|covered|everywhere|all over|drip\\w*|flow\\w*|stream\\w*|pool\\w*|clots|cups?|towels?|bright red';
const BREAK = 'BROKEN|SHATTERED|CUT|gone|missing|came (?:off|away|apart)|left of';
const SMELL = 'smell\\w*|stink\\w*|foul|FOUL_TASTE';
const SOFT_TISSUE = 'TONGUE|LIP|GUM|MOUTH|FACE|NECK|tonsil';

const NO_IMPROVEMENT = 'WORSENING|GROWING|PERSISTENT|UNSTOPPABLE|INEFFECTIVE|NO_RELIEF';
const CONTINUATION =
  'UNSTOPPABLE|INEFFECTIVE|keeps?|still|since|constant\\w*|hours?|all (?:day|night|morning)';

const CLEANING = 'brush\\w*|flossed|flossing|RESTORATION|cleaning';
const PLANNING =
  'will|would|costs?|price|insurance|how long|expect|(?:can|should) i (?:take|use|play)';
const MILDNESS =
  'mild\\w*|slight\\w*|a (?:little|bit)|less|better|smaller|sometimes|occasional\\w*|RESOLVED';
const CHILD = 'BABY_TOOTH|sons?|daughters?|kids?|child\\w*|toddlers?|(?:year|yr) olds?';

const COMBINATIONS: readonly Combination[] = [
  {
    symptom: 'airwayDifficulty',
    allOf: [
      AIRWAY,
      `${SWELLING}|${ENLARGEMENT}|${INFECTION}|${TOOTHACHE}|FEVER|BREATHE \\w+ tight`,
    ],
    noneOf: 'cold air|MOUTH BREATHE|through my MOUTH|SPEAK (?:to|with|about)',
  },
  { symptom: 'eyeOrNeckSwelling', allOf: ['EYE', `${TOOTHACHE}|${INFECTION}`] },
  {
    symptom: 'eyeOrNeckSwelling',
    allOf: ['EYE|NECK', `${SWELLING}|${ENLARGEMENT}`],
    noneOf: 'photos?',
  },

  {
    symptom: 'spreadingInfection',
    allOf: [
      'MOUTH|JAW',
      '(?:only|DIFFICULTY|NOT) (?:[a-z]+ ){0,3}open\\w*|seized|clamped|DIFFICULTY (?:get|fit) an? \\w+ in',
    ],
    noneOf: 'photos?|camera|wide enough',
  },
  {
    symptom: 'spreadingInfection',
    allOf: ['MOUTH|JAW', 'open\\w*', 'fingers?|\\d* ?[cm]m|inch|halfway|a crack'],
  },
  { symptom: 'spreadingInfection', allOf: ['TONGUE', SWELLING] },
  {
    symptom: 'spreadingInfection',
    allOf: [
      '(?:under|below|floor of) (?:\\w+ )?(?:JAW|TONGUE|FACE|MOUTH)',
      'hard|firm|rock|solid|tight',
    ],
    noneOf: 'TOOTH|tartar',
  },
  {
    symptom: 'spreadingInfection',
    allOf: [`${INFECTION}|redness|antibiotics?|\\w+cillin`, `${NO_IMPROVEMENT}|EYE|NECK|FACE|JAW`],
    noneOf: PLANNING,
  },

  {
    symptom: 'heavyBleeding',
    allOf: ['BLEEDING|gauze|CUT', `${BLOOD_LOSS}|${CONTINUATION}|${SYSTEMIC_SIGN}|DIFFICULTY`],
    noneOf: `${CLEANING}|${MILDNESS}|${PLANNING}`,
  },

  {
    symptom: 'faceOrJawInjury',
    allOf: ['TRAUMA|INJURY', `JAW|TOOTH|${SOFT_TISSUE}`],
    noneOf: `${PLANNING}|\\w*guards?`,
  },
  {
    symptom: 'faceOrJawInjury',
    allOf: ['JAW', '(?:NOT|DIFFICULTY) (?:\\w+ )?(?:close|shut|move|bite)'],
  },
  {
    symptom: 'headInjury',
    allOf: [
      'TRAUMA|INJURY|KNOCK',
      '(?:NOT|DIFFICULTY) remember|(?:was|went) out|memory|sleepy|spinning|unresponsive|collapsed|seizure|slurr\\w+',
    ],
  },

  {
    symptom: 'knockedOutTooth',
    allOf: [
      'TOOTH',
      '(?:put|push\\w*|stick|go) (?:\\w+ ){0,3}back in|spat out|picked (?:it )?up|(?:in|on) (?:a|the|some) (?:floor|ground|pavement|sidewalk|tissue|napkin|bag|cup|glass|jar)',
    ],
    noneOf: `${CLEANING}|BABY_TOOTH`,
  },
  {
    symptom: 'knockedOutTooth',
    allOf: ['lost|FELL_OUT|(?:is|was|its) out', '(?:adult|permanent|whole|entire) (?:\\w+ )?TOOTH'],
    noneOf: `${PLANNING}|RESTORATION|implants?|bridge`,
  },
  {
    symptom: 'badlyBrokenTooth',
    allOf: [
      'TOOTH',
      BREAK,
      'half|halves|most of|pieces|cent(?:er|re)|middle|root(?! canal)|BLEEDING|AGONY',
    ],
    noneOf: `${PLANNING}|BABY_TOOTH`,
  },
  { symptom: 'badlyBrokenTooth', allOf: [BREAK, 'stump|nerve|pulp'], noneOf: PLANNING },
  {
    symptom: 'deepCut',
    allOf: [
      SOFT_TISSUE,
      'CUT|ripped|hole|(?<!a )bit|bitten',
      'deep\\w*|(?<=bit a )hole|gaping|flap|hanging|stitch\\w*|through',
    ],
  },

  { symptom: 'abscess', allOf: ['FACE|JAW', SWELLING] },
  {
    symptom: 'abscess',
    allOf: ['FACE (?:[a-z]+ ){0,5}(?:LARGE|GROWING|WORSENING|fat|hot|tight|shiny)'],
    noneOf: 'photos?|biting',
  },
  { symptom: 'abscess', allOf: [ENLARGEMENT, 'PAIN|AGONY|FEVER|hot|side'], noneOf: 'photos?' },
  { symptom: 'abscess', allOf: [SWELLING, `${TOOTHACHE}|${NO_IMPROVEMENT}|SEVERE|LARGE`] },
  { symptom: 'abscess', allOf: [SYSTEMIC_SIGN, `${TOOTHACHE}|${INFECTION}|SWELLING`] },
  {
    symptom: 'abscess',
    allOf: [
      'GUM|TOOTH|LUMP|PIMPLE',
      'DISCHARGE|burst|popped|squeez\\w+|stuff|HEAD|blister',
      `yellow\\w*|green\\w*|white|DISCHARGE|${SMELL}`,
    ],
    noneOf: 'RESTORATION|brush\\w*',
  },

  {
    symptom: 'severePain',
    allOf: [
      'PAIN',
      'SEVERE|WORSENING|UNSTOPPABLE|INEFFECTIVE|DIFFICULTY (?!chew)\\w+|(?<!NOT )constant\\w*|relentless|dying|die|hell|unbelievable|through the roof|any ?more|everything|FAINTED|VOMITING',
    ],
    noneOf: `${PLANNING}|${MILDNESS}|${CLEANING}|scared|afraid`,
  },
  {
    symptom: 'severePain',
    allOf: [
      'PAINKILLER',
      `${NO_IMPROVEMENT}|${CONTINUATION}|only (?:giv|help|work|last)\\w*|nothing|max\\w*|around the clock`,
    ],
    noneOf: PLANNING,
  },
  {
    symptom: 'severePain',
    allOf: ['DISRUPTION|SEVERE(?= [.,])', 'TOOTH|JAW|GUM'],
    noneOf: `${CLEANING}|${CHILD}|grind\\w*|clench\\w*|\\w*guard`,
  },

  {
    symptom: 'extractionComplication',
    allOf: [
      'EXTRACTION',
      `PAIN|AGONY|SWELLING|BLEEDING|${ENLARGEMENT}|${SMELL}`,
      `${NO_IMPROVEMENT}|${SMELL}|SEVERE|still|again|bone`,
    ],
    noneOf: PLANNING,
  },
  {
    symptom: 'severeGumDisease',
    allOf: ['TOOTH', 'LOOSE|moves? when|(?:about to|like it (?:could|might|will)) FELL_OUT'],
    noneOf: `${CHILD}|${PLANNING}|RESTORATION|braces?|wire`,
  },

  {
    symptom: 'growingOrPersistentLesion',
    allOf: [
      'LUMP|PATCH|RED_PATCH|ULCER',
      'GROWING|PERSISTENT|WORSENING|chang(?:ed|ing)|twice|sized|never|LARGE',
    ],
    noneOf: 'RESOLVED|smaller|shrinking',
  },
  {
    symptom: 'growingOrPersistentLesion',
    allOf: [
      'spots?|marks?|area|thing|something|blister|knot|ball|PIMPLE|CUT|white|red|dark',
      SOFT_TISSUE,
      'GROWING|PERSISTENT',
    ],
    noneOf: `${CLEANING}|${MILDNESS}|TOOTH`,
  },
];

const COMPILED_COMBINATIONS = COMBINATIONS.map(({ symptom, allOf, noneOf }) => ({
  symptom,
  requiredPatterns: allOf.map((terms) => compilePattern(terms)),
  excludedPattern: noneOf === undefined ? null : compilePattern(noneOf),
}));

/** Takes the output of `normalizeSymptomText`. The result can repeat a symptom. */
export function listCombinedSymptoms(normalizedText: string): UrgentSymptom[] {
  const passages = listPassages(normalizedText);
  return COMPILED_COMBINATIONS.filter(({ requiredPatterns, excludedPattern }) =>
    passages.some(
      (passage) =>
        requiredPatterns.every((pattern) => pattern.test(passage)) &&
        !excludedPattern?.test(passage),
    ),
  ).map(({ symptom }) => symptom);
}

/** Each sentence, and each pair of adjacent ones, as in "Found a lump. It has changed." */
function listPassages(normalizedText: string): string[] {
  const sentences = normalizedText.split('.').filter((sentence) => sentence.trim() !== '');
  const pairs = sentences.slice(1).map((sentence, index) => `${sentences[index]}.${sentence}`);
  return [...sentences, ...pairs];
}
