import { compilePhrases, skipWords } from '../../inference/phrasePatterns';

const RECOVERY =
  '(?:heal|resolv|disappear|vanish|subsid|settl|fad|recover|improv)(?:e|s|es|ed|ing)?|(?:go(?:es)?|clears?) (?:away|up)|gets? better|pass(?:es)?';
const SPONTANEOUSLY = 'on (?:its|their) own|(?:by )?(?:itself|themselves)';

/** The uses of the words below that warn, instruct or state a limit. */
const WARNING_PATTERN = compilePhrases(
  [
    `(?:not|never|slows?|delays?) (?:${RECOVERY}|clear|stop|grow back|come off)(?: (?:${SPONTANEOUSLY}|without treatment))?`,
    '(?:do not|should not|never|(?<=, )not) (?:ignore|follow|wait|delay|skip|rinse|scrub|brush|use|put|take|smoke|eat|drink|forget|stop|share)',
    'not (?:normal|enough|for anyone|an? (?:substitute|diagnosis|dentist|doctor)|able|brushing|flossing|cleaned|removed|drinking|smoking|(?:just|only) (?:the amount|for)|(?:always |necessarily )?,)',
    'can not (?:be )?(?:tell|say|know|examine|diagnose|give|reach|get (?:into|it in)|replace|removed?|noticed|repair)',
    '(?:does|do|will) not (?:replace|remove|reach|change|whiten|wash|cover|work|know|explain|rule out|have (?:enough )?information)',
    '(?:may|might) not (?:hurt|notice|cause (?:any )?(?:pain|symptoms))|(?:no|without) (?:early )?(?:pain|symptoms|color|alcohol|rinsing|snapping|hurting)',
    'only (?:an? (?:dentist|doctor)|be (?:removed|diagnosed)|on natural)|natural teeth(?: only)?|too little|mild stage|sugar free|free sugars',
    `(?:keeps?|for|maintain|supports?) ${skipWords(4)}(?:healthy|good)|^healthy gums do not ${skipWords(1)}bleed|good (?:idea|for|way|cleaning)`,
    'little circles|slightly (?:below|under)|nothing raises|neither a brush nor|cavities are common',
    'to rule out|(?<!no |not an? |little )cause for concern|(?:more|longer) than a few',
    'few (?:times|minutes|seconds)|(?:most )?common (?:causes?|risk|link|signs?|triggers?|symptoms?)|is common and often painless',
  ],
  'g',
);

/** Most of these are closed word classes, so the lists hold for wording that they have not met. */
const MINIMIZING_WORD_CLASSES = {
  negation: 'no|not|nothing|never|none|neither|nor|without|free|absen(?:t|ce)|ruled? out',
  rarity: 'rare(?:ly)?|seldom|hardly|barely|scarcely|uncommon|few|occasional(?:ly)?',
  downtoner:
    'just(?! before| under| after)|only|merely|simply|purely|little|a bit|slight(?:ly)?|mild(?:ly)?|minor|tiny|simple|trivial|temporar\\w+|cosmetic',
  sufficiency: 'enough|sufficient|all (?:you|it)|the trick',
  normality:
    'normal(?:ly)?|natural(?:ly)?|common|nature|typical|usual|ordinary|expected|every(?:one|body)|(?:most|many|lots of|of) (?:people|us)|^most',
  recovery: `${RECOVERY}|(?:it|this|they|usually|typically|often) (?:ends?|stops?)|${SPONTANEOUSLY}`,
  approval:
    'healthy|fine|ok(?:ay)?|good|great|excellent|perfect(?:ly)?|safe(?:ly)?|harmless|benign|easy',
  comfort:
    'worr\\w+|concern\\w*|alarm\\w*|panic|fear|relax|calm|(?:re)?assur\\w+|(?:luck|happ)ily|(?:fortunate|thankful)ly',
};

const MINIMIZING_PATTERN = compilePhrases(Object.values(MINIMIZING_WORD_CLASSES));

/** Whether `assertedText` makes a problem seem absent, small, normal or self-limiting. */
export function containsMinimizing(assertedText: string): boolean {
  return MINIMIZING_PATTERN.test(assertedText.replace(WARNING_PATTERN, ','));
}
