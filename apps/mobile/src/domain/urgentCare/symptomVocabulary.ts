const NEGATION =
  '(?:no|not|never|without|nor|neither|dont|doesnt|didnt|isnt|arent|wasnt|werent|hasnt|havent|hadnt|wont|wouldnt|aint|cant|cannot|couldnt)';
const ADVERB =
  '(?:(?:really|even|been|seem to|seem to be|want to|able to|be|at all|fully|properly) )*';

/**
 * Lay wording and the canonical term that replaces it, as regular expressions over lowercase words
 * without apostrophes. Entries apply in order, so idioms precede the words that they contain.
 */
export const SYMPTOM_VOCABULARY: readonly (readonly [term: string, ...patterns: string[]])[] = [
  // Idioms that contain a symptom word or a negation but mean neither.
  [
    'other',
    `${NEGATION} (?:sure|know|tell|certain)|no idea|keep(?:ing)? an eye|(?<=is (?:\\w+ ){1,4})a problem|hit each other|hay fever|fever blisters?|cutting teeth`,
    'cut (?:down|back|out)|(?:water|food|drink|room|tea|coffee) temperature|temperature (?:changes?|sensitivity)',
    'sensitiv\\w+ to temperatures?|(?:bad|morning|fresh|smelly|stinky|(?<!catch(?:ing)? )my) breath|(?:chewing|sugar free|nicotine) gum|nicotine patch(?:es)?',
    'knock(?:ed)? (?:me|you) out|(?:be|get|being) knocked out (?:for|during)|(?:doesnt|wont|does not|will not) (?:rub|wipe|scrape|brush) off|oil pull\\w+|fell (?:asleep|behind)|deep (?:clean\\w*|filling|cavity)|(?:every|in|within) (?:\\w+ ){1,2}(?:weeks|months)|open (?:\\w+ )?mouth (?:to|for) (?:brush\\w*|the photo)|tooth (?:brush|paste|pick)|cant (?:wait|afford|decide)|cant remember(?= (?:to|if|when|how))|hit (?:a|the) nerve',
    'swallow(?:ing)? (?:\\w+ )?(?:pills?|tablets?|capsules?|toothpaste|mouthwash)|breath(?:e|ing)? (?:through|thru|out of) (?:my|the|his|her) nose',
    '(?:hard|difficult|tough) to (?:brush|floss|clean|reach|see|remove)|broken? (?:\\w+ )?(?:retainer|bracket|wire|brace|braces|dentures?|aligner|toothbrush|floss)',
  ],
  [
    'BABY_TOOTH',
    '(?:baby|milk|primary) (?:tooth|teeth|molars?)|tooth fairy',
    '(?:[5-9]|1[0-2]) (?:year|yr) olds (?:tooth|teeth)(?= fell out| came out| is loose)',
  ],
  [
    'RESTORATION',
    '(?:tooth )?(?:fillings?(?! (?:up )?with blood)|crowns?|veneers?|brackets?|retainers?|dentures?|aligners?|caps?|floss)',
  ],

  // Idioms in which a negation states a symptom.
  [
    'UNSTOPPABLE',
    'no matter (?:what|how)',
    `${NEGATION} ${ADVERB}(?:(?:get|make|my|the|it)(?= (?:\\w+ ){0,3}stop)|stopp?(?:s|ed|ing)?|quit|clot(?:ting)?|slow(?:ing|ed)?(?: down)?|let(?:ting)? up|control)`,
    'non ?stop|uncontroll\\w+|continuous(?:ly)?|nothing (?:\\w+ )?stop(?:s|ping)?|unable to stop|no signs? of stopping',
  ],
  [
    'PERSISTENT',
    `${NEGATION} ${ADVERB}(?:go(?:es|ing|ne)? (?:away|down|anywhere)|disappear\\w*|fad(?:e|ed|ing)|heal(?:s|ed|ing)?|clear(?:s|ed|ing)?(?: up)?|(?:get(?:ting)?|got(?:ten)?) (?:any )?better|improv\\w+|shrink\\w*|budge|shift(?:ed|ing)?|go(?:ne)?(?= [.,]))`,
    `persist\\w*|non ?healing|still (?:there|here)|ages|for (?:a long time|a while)|since last (?:month|year)`,
    '(?:weeks|wks|months|fortnight|(?:a|one|1) (?:month|year)|for (?:\\w+ )?years|(?:1[4-9]|[2-9]\\d) days)(?! ago| pregnant)',
    'since (?:january|february|march|april|may|june|july|august|september|october|november|december|christmas|thanksgiving|easter|halloween|new years?|(?:the )?(?:spring|summer|fall|autumn|winter))',
  ],
  [
    'INEFFECTIVE',
    `${NEGATION} ${ADVERB}(?:help(?:s|ed|ing)?|work(?:s|ed|ing)?|touch(?:es|ed|ing)?|do(?:ing)? (?:anything|much|a thing)|cut(?:ting)? it|eas(?:e|ed|ing)|reliev\\w+|dull(?:ing)?|mak(?:e|ing) (?:a|any) (?:difference|dent)|tak(?:e|ing) the edge off|enough|controll(?:ed|ing)|respond\\w*|relief|difference|effect|(?<=no )change)`,
    '(?:do|does|did|doing|done) nothing|useless|wears? off|barely (?:help|touch|work)\\w*|stopped working',
  ],
  ['NO_RELIEF', 'nothing (?:\\w+ ){0,3}?(?:help|work|touch|eas|reliev)\\w*'],
  [
    'DISRUPTION',
    `(?:${NEGATION}|unable to|barely|hardly|trouble|hard to) ${ADVERB}(?:get (?:any |to )?)?(?:sleep(?:ing)?|slept|function|cope|concentrate|think straight)`,
    '(?:keep|kept)\\w* (?:me|him|her) (?:up|awake)|(?:wak|wok)\\w+ me|(?:up|awake) all night|(?:stop|prevent)\\w* me (?:from )?(?:sleep|work|eat)ing|los\\w+ sleep',
    '(?:miss\\w*|off|cant go to) (?:work|school)|cry|cried|crying|tears|scream\\w*|sobbing|pacing|awake|sleepless|[1-4] ?am',
  ],
  [
    'AGONY',
    `${NEGATION} (?:bear|stand|take|handle|cope with) (?:the|this) (?:pain|toothache)|never (?:had|felt|been in) (?:\\w+ ){0,2}pain (?:like|this|so)|worst (?:pain|toothache)`,
    '(?:it|this|tooth) kills|on fire|torture|(?:worse|more painful) than (?:childbirth|labou?r|giving birth|anything)',
    'agony|agoni[sz]ing|excruciating(?:ly)?|killing me|is killing|doubled over|more than i can (?:bear|stand|take)|hurts? (?:like hell|like crazy|so (?:much|bad(?:ly)?)|really bad(?:ly)?)',
  ],
  [
    'DIFFICULTY BREATHE',
    '(?:short(?:ness)? of|out of|cant catch my) breath|breathless|gasping|wheez\\w+|suffocating|(?:cant|to) get (?:enough |any )?air',
  ],
  [
    'THROAT_CLOSING',
    '(?:throat|airway|windpipe) (?:\\w+ ){0,4}?(?:clos(?:ing|ed)|tight(?:ening)?|blocked|narrow\\w*|constrict\\w+)|(?:block|clos)ing (?:up |off )?my (?:throat|airway)',
  ],
  [
    'DIFFICULTY',
    'cant|cannot|can not|couldnt|wont(?= open)|unable|not able|barely|hardly|trouble|difficult(?:y|ies)?|struggl\\w+|impossible|problems?|issues?|labou?red',
    '(?:hard(?:er)?|tough|tricky|effort)(?= to| time| for| [.,])|(?:stop|prevent)\\w* me|affect(?:s|ing)|can only',
  ],
  ['SEVERE', 'never (?:had|seen|felt)(?= (?:\\w+ ){1,3}(?:like this|this bad))'],
  ['NOT', NEGATION, 'free of'],

  // Events.
  [
    'KNOCKED_OUT',
    '(?:k?nock(?:ed|t|s|ing)?|punched|kicked|smashed|ripped) (?:clean |right |completely )?out|avuls\\w+|out of (?:its|the) socket',
  ],
  [
    'FAINTED',
    '(?:pass|black)(?:ed|ing)? out|faint(?:ed|ing)|unconscious|(?:lost|loss of|losing) consciousness|concuss\\w+|out cold',
  ],
  [
    'FELL_OUT',
    '(?:fell|fallen|falls?|came|come|comes|popped|flew|dropped) (?:clean |right |completely |straight )?out',
  ],
  [
    'EXTRACTION',
    'extract(?:ed|ions?)|pulled(?! back| away)|yanked|(?:oral|dental|tooth|teeth) surgery|socket|where (?:my|the) (?:\\w+ )?(?:tooth|molar) (?:was|used to be)',
    '(?:tooth|teeth|molars?) (?:\\w+ ){0,2}?(?:removed|removal|taken out)|(?:had|got|having|getting) (?:\\w+ ){1,3}?(?:tooth|teeth|molars?) out|wisdom (?:tooth|teeth) out|post op|(?:tooth|teeth) out(?= (?:on|yesterday|last|\\w+ days))',
    '(?:removed|took out|they took|removal of) (?:(?!from|off)\\w+ ){0,3}?(?:tooth|teeth|molars?)',
  ],
  ['KNOCK', 'k?nock(?:ed|t|s|ing)?'],
  [
    'MAJOR_TRAUMA TRAUMA',
    'crash(?:ed)?|(?:car|road|bike|cycling|motor\\w+|bad|serious) (?:accident|wreck|fall)|assault\\w*|attacked|beaten up|beat up|mugged|(?:got|was) jumped',
  ],
  [
    'TRAUMA',
    'hit|punch(?:ed)?|kick(?:ed)?|elbow(?:ed)?|head ?butt\\w*|struck|whacked|smacked|banged|bashed|slammed|bumped|blow|fight|beaten',
    'fell(?! off [.,])|(?<!the |this |last )fall|(?<=after the |since the |from the )fall(?! break)|tripped|slipped|(?<!by )accident|colli\\w+|tackled?|playing \\w+|skat(?:e|ing|eboarding)|skiing|sparring|face ?plant\\w*|came off (?:my|his|her|a) \\w+|(?:\\w*ball|bat|puck|stick|racket|fist|knee|door) (?:to|in)(?= the| my| his| her)(?! my (?:cheek|gum|lip))',
    'took an? (?:\\w+ ){1,2}to(?= (?:the|my|his|her) )|(?:ran|walked|skated|rode) into|landed on|thrown (?:off|from)|wiped out|slapped|kneed|dog bit\\w*',
  ],
  ['INJURY', 'injur\\w+|trauma'],
  [
    'SHATTERED',
    'shatter\\w*|snapp?(?:ed)?|smashed|crumbl\\w+|explod\\w+|shear\\w+|disintegrat\\w+|caved in|split(?= \\w*(?:tooth|molar))',
  ],
  ['BROKEN', 'broken?|break|fractur\\w+|dislocat\\w+|crack(?:ed)?|chipp?(?:ed)?'],
  ['deep CUT', 'gash(?:ed)?|lacerat\\w+'],
  ['CUT', 'cuts?|split|slic(?:ed|e)|tore|torn|wound|busted'],

  // Symptoms.
  ['ABSCESS', 'abscess(?:es|ed)?|ab[sc]+[ei]s+t?|gum ?boils?|pus+|pocket of infection'],
  ['INFECTION', 'infect(?:ed|ions?)'],
  [
    'SWELLING',
    'swell(?:s|ed|ing|ings)?|swollen|swoll?e?|puffy|puff(?:ed|ing)(?: up)?|balloon\\w*|blown up|blew up|o?edema|size of a \\w+|like a (?:chipmunk|hamster)|twice (?:the|its) (?:normal |usual )?size',
    'twice as (?:big|large)|lopsided|bulging|bloated|(?:golf|tennis|ping pong) ball|like an? (?:egg|grape|grapefruit|orange|melon)',
  ],
  [
    'BLEEDING',
    'ble[ea]d(?:s|ing)?|bled|blod|spitting red|blood(?! pressure| thinner| sugar| test| clot)y?',
  ],
  ['HEAVY BLEEDING', 'ha?emorr?h?ag\\w+'],
  [
    'FEVER',
    'f[ei][ae]?v[eoa]?r(?:s|ish)?|febrile|unwell|flu|(?:feel|feeling) (?:really |very )?(?:ill|hot and)|chills|shiver\\w+|burning up|(?:a|high|raised|my) temp(?:erature)?|temp(?:erature)? (?:of|is)',
    '(?:3[89]|4[01]|10[0-5])(?:_\\d|(?:_\\d)? ?(?:c|f|degrees))|temp(?:erature)? (?:3[89]|4[01]|10[0-5])(?:_\\d)?',
  ],
  [
    'FOUL_TASTE',
    '(?:foul|bad|nasty|horrible|awful|rotten|disgusting|gross|vile|unpleasant|salty|bitter|terrible|funny|weird|strange) (?:smell and |\\w+ )?tast(?:e|ing)|taste[sd]? (?:\\w+ )?(?:like|foul|bad|nasty|horrible|awful|rotten|disgusting|gross|vile)',
  ],
  [
    'VISION_CHANGE',
    '(?:see(?:ing)?|saw) (?:double|two of|stars)|(?:double|blurr?(?:y|ed)|los[ts]\\w*(?: of| my)?|changes? in(?: my)?) (?:vision|(?:eye)?sight)|(?:vision|(?:eye)?sight) (?:\\w+ ){0,3}?(?:blurr?(?:y|ed)|double|chang\\w+|fuzzy|funny|worse)|DIFFICULTY see(?:ing)? (?:properly|clearly|straight|out of)',
  ],
  [
    'VOMITING',
    'vomit\\w*|(?:threw|throw(?:ing|n|s)?) up|puk(?:e|ed|ing)|(?:been|being|was|feels?|feeling) sick|nause\\w+',
  ],
  [
    'PAINKILLER',
    'pain ?(?:killers?|relie(?:f|vers?)|meds?|medicines?|medications?|pills?|tablets?)|ibuprofen|paracetamol|acetaminophen|tylenol|advil|motrin|nurofen|aleve|naproxen|aspirin|(?:co ?)?cod(?:eine|amol)|panadol|meds',
  ],
  [
    'ULCER',
    '(?:canker|mouth) sores?|cankers?|ulcers?|sores|lesions?|(?:an?|this|that|the|open) (?:small |little |white |red |painful |painless )?sore(?= (?:on|in|inside|under|that|which|has|is|at|for|NOT|PERSISTENT|keeps|[.,]))',
    '(?<!(?:is|are|feels?|bit|very|and|so) )sore(?= (?:on|in|inside|under|spot|that|which))|(?:lip|tongue|gum|cheek) sore(?= PERSISTENT)',
  ],
  ['TOOTH PAIN', 'tooth ?(?:aches?|ake)|toothpain'],
  [
    'PAIN',
    'pain(?:s|ful)?|pian|h[eu]rt(?:s|ing|z)?|ach(?:e|es|ing|y)|throb\\w*|pounding|pulsing|stabbing|sore(?:ness)?|tender',
  ],
  ['LUMP', 'lumps?|bumps?|growths?|mass|nodule|bulge|tumou?r|cyst|thicken\\w+'],
  ['PIMPLE', 'pimple|boil|zit|whitehead|bubble'],
  ['RED_PATCH', 'red(?:dish)? (?:and white )?patch(?:es)?'],
  [
    'PATCH',
    'patch(?:es)?|(?:white|red) (?:spots?|areas?|marks?)(?! on (?:\\w+ ){1,2}(?:tooth|teeth))',
  ],
  ['LOOSE', 'loose(?:r|ning|ned)?|wobbl\\w+|wiggl\\w+'],
  [
    'DISCHARGE',
    'discharge|ooz\\w+|leak\\w+|drain\\w+|seep\\w+|(?:stuff|gunk|goo|fluid|liquid)(?= (?:is )?com(?:es|ing)| FELL_OUT)',
  ],

  // Abilities.
  ['BREATHE', 'breath(?:e|es|ing)?|br[ei]e?th(?:e|ing)?'],
  ['SWALLOW', 'swallow(?:s|ing)?'],
  ['SPEAK', 'speak(?:ing)?|talk(?:ing)?|speech'],

  // Sites.
  [
    'TOOTH',
    '(?:eye ?)?(?:tooth|teeth)|tooths|teef|toof|teath|teeht|tooht|toth|tooh|molars?|premolars?|incisors?|canines?',
  ],
  ['GUM_DISEASE', 'gum disease|gingivitis|periodont(?:itis|al disease)'],
  ['GUM', 'gums?|gumline'],
  ['JAW', 'jaws?|jaw ?(?:line|bone)|cheek ?bone|mandible'],
  ['FACE', 'face|fase|facial|che[ea]c?ks?|chin'],
  ['EYE', 'eyes?|eyelids?'],
  ['NECK', 'neck|nek|throat'],
  ['HEAD', 'head|skull'],
  ['TONGUE', 'tongue|tounge|toung|tung'],
  ['LIP', 'lips?'],
  ['MOUTH', 'mouth|mouht|moth|palate'],

  // Degree and course.
  [
    'WORSENING',
    'worse|worsen\\w*|(?<=PAIN (?:\\w+ ){0,12})stronger|radiat\\w+|increas\\w+|(?<=PAIN |SWELLING )(?:even )?more|more(?= PAIN| SWELLING)',
  ],
  [
    'GROWING',
    'grow(?:s|ing|n)?(?! in [.,]| back| up)|grew|wider|thicker|expand\\w+|bigger|larger|fatter|spread(?:s|ing)?|enlarg\\w+|doubled',
  ],
  [
    'HEAVY',
    'heav(?:y|ily)|profuse(?:ly)?|gush\\w+|pour\\w+|spurt\\w+|soak\\w+|(?:lots|loads|a lot|alot|mouthfuls?|full) of(?= BLEEDING)|(?:so much|fill\\w* (?:up )?with)(?= BLEEDING)',
    '(?<=BLEEDING )(?:quite )?(?:a ?lot|a ton|tons|buckets|loads|so much|like crazy|too much)(?! less| when| after (?:i )?(?:brush|RESTORATION))|excessive(?:ly)?',
  ],
  [
    'SEVERE',
    'severe(?:ly)?|intense(?:ly)?|extreme(?:ly)?|unbearabl[ey]|intolerable|terribl[ey]|horribl[ey]|horrendous|horrific|dreadful|atrocious|crippling|debilitating|unmanageable|awful|serious(?:ly)?|insane|worst|badly|(?:really|very|so) bad|so much|(?:8|9|10) (?:out of )?10|(?<=PAIN is (?:at )?an? )(?:8|9|10)|rated? (?:\\w+ ){1,2}(?:8|9|10)|so (?:strong|sharp)|unreal|brutal|blinding|searing',
  ],
  ['LARGE', 'big|large|huge|massive(?:ly)?|major'],
  [
    'RESOLVED',
    'gone(?: down| away)?(?= [.,]| and| but| now)|went (?:down|away)|stopped|cleared up|healed|subsided|resolved|settled',
  ],
];
