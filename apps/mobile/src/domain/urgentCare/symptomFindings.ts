import { compilePattern } from './compilePattern';

/** Matches up to `maxWordCount` words within one clause, none of them negation or `excludedTerms`. */
function matchGap(maxWordCount: number, excludedTerms?: string): string {
  const exclusions = excludedTerms ? `NOT|but|${excludedTerms}` : 'NOT|but';
  return ` (?:(?!(?:${exclusions}) )\\w+ ){0,${maxWordCount}}`;
}

function matchSequence(
  first: string,
  second: string,
  maxWordCount: number,
  excludedTerms?: string,
): string {
  return `(?:${first})${matchGap(maxWordCount, excludedTerms)}(?:${second})`;
}

function matchNear(
  first: string,
  second: string,
  maxWordCount: number,
  excludedTerms?: string,
): string {
  return `${matchSequence(first, second, maxWordCount, excludedTerms)}|${matchSequence(second, first, maxWordCount, excludedTerms)}`;
}

/** Swollen gums are routine, so swelling counts for `site` only with no gum between the two. */
function matchSwellingAt(site: string): string {
  return [
    matchSequence(site, 'SWELLING(?! GUM)', 6, 'GUM'),
    matchSequence('SWELLING', site, 7, 'GUM|and'),
    `(?:${site}) (?:(?:is|has|looks|feels|gone|got|getting|hot|red|and|really|very|so|much) ){1,5}GROWING`,
    `(?:${site}) (?:is|looks|feels) (?:\\w+ )?LARGE (?:on one side|today|and (?:hot|red|PAIN))`,
    `SWELLING (?:\\w+ ){1,3}and (?:my )?(?:${site})(?! (?:is |are )?PAIN)`,
  ].join('|');
}

const LESION = 'LUMP|PATCH|RED_PATCH|ULCER';

/** Patterns over the output of `normalizeSymptomText`. Rules combine them into urgent symptoms. */
const PATTERN_BY_FINDING = {
  troubleBreathingOrSwallowing: compilePattern(
    matchSequence('DIFFICULTY', 'BREATHE|SWALLOW', 4, 'RESTORATION|can'),
    matchSequence('BREATHE|SWALLOW', 'DIFFICULTY|hard', 3, 'and'),
    'NOT BREATHE',
    'THROAT_CLOSING',
  ),
  troubleSpeaking: compilePattern(matchNear('DIFFICULTY|hard', 'SPEAK', 3), 'slurr\\w+', 'muffled'),
  airwayComplaint: compilePattern(
    'BREATHE (?:\\w+ ){1,2}(?:funny|odd|weird|strange|noisy|tight|off|WORSENING)',
    matchNear('PAIN', 'SWALLOW', 3),
    'drooling',
    'choking',
  ),
  troubleOpeningMouth: compilePattern(
    matchSequence('DIFFICULTY|PAIN to', `open(?:ing)?${matchGap(2)}(?:MOUTH|JAW|wide)`, 3),
    'DIFFICULTY get (?:\\w+ )?(?:MOUTH|JAW) (?:to )?open',
    matchSequence('MOUTH|JAW', `(?:DIFFICULTY|NOT|only)${matchGap(1)}open(?:s|ing)?`, 4),
  ),
  lockedJaw: compilePattern(
    matchNear('JAW', 'locked|stuck (?:shut|open|closed)', 2),
    'lockjaw|trismus|(?:JAW|MOUTH) (?:\\w+ )?DIFFICULTY opens?',
    'DIFFICULTY (?:even )?open(?:ing)? (?:(?:my|his|her) )?(?:MOUTH|JAW)(?! wide| enough)',
  ),

  swelling: compilePattern('SWELLING'),
  eyeOrNeckSwelling: compilePattern(
    matchSwellingAt('EYE|NECK'),
    'SWELLING[^.]{0,60} GROWING (?:\\w+ ){0,3}(?:EYE|NECK)',
    'EYE (?:is )?(?:closing|shut)',
  ),
  faceSwelling: compilePattern(
    matchSwellingAt('FACE'),
    matchNear('LIP', '(?:really|very|so|SEVERE|LARGE) SWELLING', 2),
    `(?<!GUM (?:[a-z]+ ){0,4})(?:${matchSwellingAt('JAW')})`,
    'JAW (?:is )?SWELLING',
  ),
  majorMouthSwelling: compilePattern(
    matchSwellingAt('TONGUE|floor of (?:my |the )?MOUTH'),
    matchNear('(?:LARGE|SEVERE|lots? of|very|really) SWELLING(?! GUM)', 'MOUTH|TOOTH', 5, 'GUM'),
  ),
  eyeSymptom: compilePattern('VISION_CHANGE', matchNear('EYE', 'PAIN', 3, 'and')),

  abscess: compilePattern(
    'ABSCESS',
    matchNear('PIMPLE', 'GUM', 5),
    matchNear('INFECTION', 'TOOTH|GROWING|root canal', 3),
    matchNear('yellow|green|white|smelly|FOUL_TASTE', 'DISCHARGE', 3),
    matchSequence('DISCHARGE', '(?:from|out of) (?:\\w+ ){0,2}(?:GUM|TOOTH)', 2),
  ),
  infection: compilePattern('INFECTION|DISCHARGE'),
  fever: compilePattern('FEVER'),
  foulTaste: compilePattern('FOUL_TASTE'),

  pain: compilePattern('PAIN|AGONY'),
  dentalPain: compilePattern(
    matchNear('PAIN|AGONY', 'TOOTH|GUM|JAW|MOUTH|FACE|RESTORATION|root canal', 6),
    '(?:bad|rotten|BROKEN) TOOTH',
  ),
  severePain: compilePattern(
    'AGONY',
    matchSequence('SEVERE', 'PAIN', 2, 'and|at|about'),
    matchSequence('PAIN', 'SEVERE', 4, 'and|FOUL_TASTE'),
    'PAIN (?:\\w+ ){0,2}UNSTOPPABLE',
    matchSequence('DISRUPTION', '(?:this|my) (?:TOOTH|JAW)', 5),
    matchSequence('TOOTH', 'DISRUPTION', 1),
  ),
  ineffectivePainkiller: compilePattern(
    matchSequence('PAINKILLER', 'INEFFECTIVE|UNSTOPPABLE|still (?:in )?PAIN', 6),
    matchSequence(
      'PAINKILLER',
      '(?:but|,) (?:\\w+ ){0,3}(?:INEFFECTIVE|NO_RELIEF|still (?:in )?PAIN)',
      5,
    ),
    matchSequence('INEFFECTIVE|despite|even (?:with|after|on)|PERSISTENT with', 'PAINKILLER', 3),
    'NOT PAINKILLER (?:\\w+ )?(?:help|work|touch)\\w*',
  ),
  unrelievedOrDisruptive: compilePattern('NO_RELIEF|DISRUPTION'),
  worsening: compilePattern('WORSENING|GROWING'),

  bleeding: compilePattern('BLEEDING'),
  heavyBleeding: compilePattern(
    matchNear('BLEEDING', 'UNSTOPPABLE', 7),
    matchSequence('BLEEDING', '(?:pressure|gauze) (?:is )?INEFFECTIVE', 7),
    matchNear('BLEEDING', 'HEAVY', 3, 'smoker|brush\\w*|tartar|plaque'),
    'BLEEDING (?:\\w+ ){0,8}(?:[.,]|but) (?:[a-z]+ ){0,4}UNSTOPPABLE(?! [a-z]+ing)',
    'keeps (?:on )?BLEEDING(?! (?:\\w+ ){0,3}(?:when|if|after|while|every|whenever))',
    'BLEEDING through',
    'SEVERE BLEEDING|BLEEDING (?:is )?(?:SEVERE|everywhere)',
    matchSequence(
      'BLEEDING',
      '(?:hours?|hrs|all (?:night|day)|[2-9]\\d min\\w*)(?! ago)',
      5,
      'brush\\w*',
    ),
    'HEAVY (?:\\w+ ){0,3}(?:gauze|towels?)|gauze (?:\\w+ ){0,2}HEAVY',
  ),
  continuedBleeding: compilePattern(
    matchSequence('still|keeps?|kept|continu\\w+|started', 'BLEEDING|DISCHARGE', 2),
    matchSequence('BLEEDING', 'again|continu\\w+|keeps|still|PERSISTENT|since|days', 3),
  ),

  trauma: compilePattern('TRAUMA|INJURY|KNOCK'),
  faceOrJawInjury: compilePattern(
    matchNear('BROKEN|SHATTERED', 'JAW', 3, 'TOOTH|RESTORATION|and|when|clicks?'),
    matchNear('(?:SEVERE|LARGE|bad) (?:\\w+ )?INJURY|SHATTERED', 'FACE|JAW|MOUTH', 3, 'TOOTH'),
    matchNear('INJURY', 'FACE|JAW', 3),
    'JAW (?:\\w+ ){0,2}out of place',
    matchSequence('TRAUMA', 'FACE|JAW|MOUTH', 5, 'TOOTH|and'),
    '(?:FACE|JAW) (?:\\w+ ){0,3}TRAUMA',
  ),
  majorTrauma: compilePattern('MAJOR_TRAUMA'),
  faceOrJaw: compilePattern('FACE|JAW|MOUTH'),
  misalignedJaw: compilePattern(
    '(?:NOT|DIFFICULTY) (?:\\w+ )?(?:line up|meet|close|fit together|move (?:my )?JAW)',
    'bite (?:\\w+ ){1,2}(?:off|wrong|different)',
    'JAW (?:\\w+ ){0,2}(?:crooked|SWELLING)',
  ),
  concussionSign: compilePattern(
    'FAINTED|VOMITING|VISION_CHANGE|dizzy|woozy|dazed|groggy|light ?headed|confused|drowsy|(?:was|been|got) KNOCKED_OUT (?:for|cold|briefly)',
  ),

  emergencyCare: compilePattern(
    'ambulance|911|999|(?:to|at|need|visit) (?:the |an? )?(?:er|a and e|hospital|urgent care)',
    '(?:is (?:this|it|that)|its|this is|need|having) (?:an? )?(?:dental )?(?:emergency|urgent)|emergency (?:room|dentist)',
  ),

  knockedOutTooth: compilePattern(
    matchNear('KNOCKED_OUT', 'TOOTH', 5, 'BABY_TOOTH|RESTORATION'),
    matchSequence('TOOTH', 'hanging|dangling|in (?:my hand|(?:\\w+ ){0,3}milk)', 4, 'RESTORATION'),
    'put (?:\\w+ ){0,2}TOOTH back',
    'TOOTH is out of',
    `(?:KNOCK|TRAUMA)${matchGap(4)}TOOTH (?:clean |right |completely )?out`,
    matchSequence('(?<!RESTORATION (?:\\w+ ){1,4})TOOTH', 'FELL_OUT', 3, 'RESTORATION'),
  ),
  displacedTooth: compilePattern(
    matchSequence('TOOTH', 'pushed|moved|shifted|crooked|sideways|on the (?:floor|ground)', 4),
    matchNear('lost|missing|RESOLVED', 'TOOTH', 3),
    'TOOTH (?:\\w+ ){0,2}out',
    'TOOTH[^.]{0,40} it FELL_OUT',
  ),
  badlyBrokenTooth: compilePattern(
    matchNear('SHATTERED', 'TOOTH', 4, 'RESTORATION'),
    matchNear('(?:SEVERE|LARGE|bad|deep) BROKEN|BROKEN SEVERE', 'TOOTH', 4),
    '(?:BROKEN|CUT) (?:\\w+ ){0,3}TOOTH (?:\\w+ )?SEVERE',
  ),
  brokenTooth: compilePattern(
    matchNear('BROKEN|CUT|came off|FELL_OUT|lost|missing|RESOLVED', 'TOOTH', 5),
  ),
  severeBreakSign: compilePattern(
    'in (?:half|two|pieces)|(?:half|most) (?:of )?(?:my|a|the|his|her) (?:\\w+ ){0,2}TOOTH|half (?:of it|is)|down the middle',
    'LARGE (?:piece|chunk|part|bit)|(?:to|at|below) the (?:GUM|root)',
    'BLEEDING from (?:inside )?the TOOTH',
    '(?:really|very|so) PAIN',
    matchNear('nerve|pulp|pink', 'exposed|showing|visible|see|hanging', 3),
  ),
  deepCut: compilePattern(
    'needs? (?:\\w+ )?stitch(?:es|ing)',
    matchNear(
      'deep(?:ly)?|gaping|wide|bad|nasty|NOT close|SEVERE|LARGE|stitches',
      'CUT',
      5,
      'TOOTH',
    ),
    'CUT (?:\\w+ ){0,3}(?:LIP|GUM|TONGUE|FACE) (?:wide )?open|LIP (?:\\w+ )?CUT (?:wide )?open',
    'CUT (?:\\w+ ){0,6}[.,] (?:\\w+ ){0,4}(?:deep|stitches)',
    '(?:bit|bitten|went|CUT) (?:right |clean |straight )?through (?:\\w+ ){0,2}(?:LIP|TONGUE|FACE)',
  ),

  extraction: compilePattern('EXTRACTION'),
  drySocket: compilePattern('(?:have|got|its|is it|is this) (?:a )?dry EXTRACTION'),

  gumDisease: compilePattern(
    'GUM_DISEASE',
    matchNear('GUM', 'BLEEDING|SWELLING|reced\\w+|inflamed|INFECTION', 5),
  ),
  veryPainfulGums: compilePattern(
    matchNear(
      'GUM|GUM_DISEASE',
      '(?:very|really|so|super|incredibly|SEVERE) (?:SWELLING (?:and |, )?)?PAIN',
      6,
    ),
    '(?:very|really) PAIN , SWELLING GUM',
  ),
  looseTooth: compilePattern(
    matchNear('LOOSE', 'TOOTH', 5, 'RESTORATION|wire'),
    'TOOTH (?:are|is|have started) (?:moving|falling out)',
  ),
  lesion: compilePattern('LUMP|RED_PATCH|ULCER'),

  growingOrPersistentLesion: compilePattern(
    matchSequence(`${LESION}|SWELLING(?! GUM)`, 'GROWING', 12),
    `(?:${LESION}) (?:\\w+ ){0,14}(?:PERSISTENT|WORSENING)`,
    matchSequence('(?<!GUM (?:\\w+ ){0,4})SWELLING(?! GUM)', 'PERSISTENT|WORSENING', 8),
    matchSequence(LESION, '(?:weeks|months?) ago', 10),
    matchSequence('GROWING|PERSISTENT', `${LESION}|SWELLING(?! GUM)`, 4),
    `(?:${LESION}) (?:\\w+ ){0,12}(?:[.,]|but) (?:[a-z\\d]+ |NOT |PAIN |, ){0,8}(?:GROWING|PERSISTENT)`,
  ),
} satisfies Record<string, RegExp>;

export type Finding = keyof typeof PATTERN_BY_FINDING;

export function hasFinding(normalizedText: string, finding: Finding): boolean {
  return PATTERN_BY_FINDING[finding].test(normalizedText);
}
