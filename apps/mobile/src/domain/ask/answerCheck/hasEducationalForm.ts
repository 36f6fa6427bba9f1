import { compilePhrases } from '../../inference/phrasePatterns';

const INSTRUCTION_VERBS = [
  'brush|floss|clean|rinse|spit|swish|scrape|wipe|slide|guide|curve|tilt|angle|hold|press|move|ease',
  'use|apply|wear|choose|pick|replace|change|swap|switch|remove|put|place|store|carry|bring|start',
  'eat|drink|sip|chew|avoid|limit|cut|reduce|quit|stop|stick to|keep|protect|stay hydrated|focus on',
  'see an?|see your|visit|call|contact|ask|tell|talk|speak|consult|let your|book|schedule|seek|go (?:to|even)|get|have',
  'check|look for|watch for|follow|take|make (?:sure|an appointment)|be (?:sure|gentle)',
  'try|aim|consider|remember|wait (?:\\d+ minutes|before)|do (?:not|so|the same)|never',
].join('|');

const INSTRUCTION_START =
  '(?:^|(?<=, )|you (?:should|can|could|must|may want to|need to|have to) )(?:(?:please|also|always|then|so|and|gently|[a-z]+ly) )?';

/** Verbs of cause and effect, of composition, and of what a clinician does. Regular endings are added. */
const FACT_VERBS = [
  'caus|lead|rais|increas|lower|reduc|trigger|contribut|produc|creat|form|build|collect|feed|start|begin|develop',
  'damag|harm|hurt|injur|irritat|inflam|attack|dissolv|erod|weaken|soften|loosen|wear|stain|darken|expos|uncover',
  'harden|spread|progress|worsen|grow|reced|bleed|trap|slow|affect|chang|turn|becom|mak|happen|occur|result|reach|miss',
  'help|prevent|protect|remov|clean|strengthen|toughen|repair|support|stimulat|fight|kill|control|wash|lighten|whiten',
  'keep|cover|work|matter|suit|fit|hold|eas|reliev|benefit|allow|provid|contain|includ|involv|depend|signal|indicat',
  'clear|freshen|lessen|limit|cut|clos|correct|open|lin|shift|set|decay|play|count|rang|giv|say|absorb|restor|promot',
  'determin|identif(?:y|ie)|detect|evaluat|assess|appl(?:y|ie)|var(?:y|ie)|accumulat|break|releas|mean|enter|us',
  'los|mend|revers|leav|ris|deepen|react|straighten|test|call',
  'need|requir|recommend|advis|suggest|check|examin|diagnos|treat|find|measur|offer|prescrib|tak',
].join('|');

const OTHER_FACT_PHRASES = [
  'dr(?:y|ies)|(?:comes?|stems?) (?:from|in)|(?:can|may|might|could) (?:also )?(?:have|point to)',
  'gets? (?:an?|worse|bigger)|goes deeper|should have|(?:can|does|do|will) not',
];

/** `containsVerdict` decides what may follow these. */
const LINKING_VERBS = 'is|are|am|be|appears?|looks?';

const EDUCATIONAL_FORM_PATTERN = compilePhrases([
  `${INSTRUCTION_START}(?:${INSTRUCTION_VERBS})`,
  `(?<=[a-z,] )(?<!\\b(?:the|an?|your|its|to) )(?:${FACT_VERBS})(?:e|s|es)?`,
  ...OTHER_FACT_PHRASES,
  LINKING_VERBS,
]);

/** Whether `assertedText` is an instruction or a statement of fact, judged by a listed verb. */
export function hasEducationalForm(assertedText: string): boolean {
  return EDUCATIONAL_FORM_PATTERN.test(assertedText);
}
