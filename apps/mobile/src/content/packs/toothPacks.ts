import type { Pack } from '../pack';
import { SOURCES } from '../sources';

export const TOOTH_PACKS: readonly Pack[] = [
  {
    id: 'toothDecay',
    title: 'Tooth decay',
    summary: 'How cavities start',
    conditionCode: 'K02.9',
    keywords:
      'cavity cavities caries hole rotten filling toothache ache black brown dark spot root canal',
    bodyMd: `## What it is
When you eat, bacteria in your mouth make acid, and the acid eats into enamel. Saliva mends it. If the acid wins more often than the saliva, you get a **cavity**. Untreated cavities are common: roughly 20% of Americans between 20 and 64 have one.

At first you may notice nothing. In time, the tooth may ache or show a white, brown or black spot, and something sweet, hot or cold may set off a sharp pain.

## What helps
- Brush twice a day with fluoride toothpaste, which toughens enamel.
- Keep sweet things to mealtimes. Sugary or acidic snacks raise the risk.
- Take extra care if you have low saliva, braces or exposed roots, which raise it too.

## When to see a dentist
Book a visit if you notice any of the signs above, or a toothache lasts more than two days. **Go even if the pain fades**, because the cavity goes on getting bigger. Fillings don’t rule out new decay, which can start beneath one that has chipped.

Treatment depends on the stage. At the start, a dentist’s fluoride can reverse it. A hole usually needs a filling. Decay that reaches the pulp may need root canal treatment or an extraction.`,
    sources: [
      SOURCES.cdcCavities,
      SOURCES.nhsDecay,
      SOURCES.nidcrOlder,
      SOURCES.nhsClean,
      SOURCES.hrsaBrushing,
      SOURCES.ukToolkit,
      SOURCES.nhsToothache,
    ],
  },
  {
    id: 'grinding',
    title: 'Grinding and cracked teeth',
    summary: 'Clues and repairs',
    conditionCode: 'G47.63',
    relatedConditionCodes: ['K03.81'],
    keywords:
      'bruxism grind clench clenching jaw nightguard mouthguard chip chipped crack broken fracture crown',
    bodyMd: `## What it is
Teeth grinding can happen by day or in your sleep. The most common link is stress. Caffeine, alcohol, smoking, certain medicines and sleep apnea are linked to it as well.

You might notice it in your teeth, which can wear down, break or turn sensitive, or as pain in your jaw, head or ear.

## What helps
Grinding doesn’t always need treating. Try finding ways to unwind and keeping regular sleep hours. You can also ask a dentist about a guard to wear at night.

## If a tooth chips or cracks
Serious damage is uncommon, but **have a dentist look at it**. If you have the piece, keep it in milk or saliva and take it with you, since it can sometimes be bonded back on. Otherwise the tooth may need a filling, a crown or a root canal.

## When to see a dentist
Book a visit if:

- a tooth is damaged
- you have pain in your face
- a partner hears you grind

Contact a dentist **today** if a tooth is badly broken, or your lip or gum is deeply cut.`,
    sources: [SOURCES.nhsGrinding, SOURCES.walesCracked],
  },
  {
    id: 'staining',
    title: 'Staining and whitening',
    summary: 'What bleaching can do',
    conditionCode: 'K03.7',
    keywords:
      'stain stains yellow discoloration discolouration color colour whiten whiter bleach strips coffee tea',
    bodyMd: `## What it is
Coffee, tea, red wine and smoking all leave teeth darker, and so does getting older. Mouthwash with chlorhexidine is another cause: it cuts plaque, but four to six weeks of it is enough to stain.

## What helps
Bleaching can lighten teeth. Before you decide:

- Only natural teeth get lighter. A crown, denture or implant will stay the color it is.
- The effect wears off, but can last around three years.
- For a short while, your teeth may be sensitive and your gums sore or marked with white.

In trials, home bleaching did better than a placebo for up to six months. That evidence is of low to very low certainty, and no product was clearly best.

## When to see a dentist
Talk to a dentist first, which is the safest route according to the NHS. It advises against whitening if you are under 18, pregnant or breastfeeding, or if your teeth or gums are unhealthy.

**Have a white, brown or black spot checked**, because it can be a sign of decay.`,
    sources: [
      SOURCES.nhsWhitening,
      SOURCES.cochraneChlorhexidine,
      SOURCES.cochraneWhitening,
      SOURCES.nhsDecay,
    ],
  },
  {
    id: 'braces',
    title: 'Braces and aligners',
    summary: 'Care during treatment',
    conditionCode: 'M26.31',
    keywords:
      'orthodontist orthodontics invisalign retainer crooked crowded straighten overbite wire bracket',
    bodyMd: `## What it is
Braces and aligners can straighten teeth, close gaps and fix the way you bite, and they aren’t only for children. Some are fixed to the teeth, and others come out so you can clean. The “invisible” kind is made of clear plastic.

Afterward, a **retainer** holds the result. One type is a thin wire glued to the back of your teeth.

## What helps
You’ll need to be cleaning well before treatment can begin, because it raises your risk of cavities and gum problems.

- Ask your dental team which tools to use around your braces or aligners.
- Brush twice a day with fluoride toothpaste, for about two minutes each time.
- If braces rub and cause an ulcer, soft food and a warm salt-water rinse can ease it.

## When to see a dentist
Braces can cause ulcers or toothache. Book a visit if:

- a toothache lasts more than two days
- an ulcer is still there after two weeks
- your gums bleed when you brush, or are sore and swollen`,
    sources: [
      SOURCES.medlineplusOrthodontia,
      SOURCES.nhsTreatments,
      SOURCES.walesOrthodontics,
      SOURCES.cdcCavities,
      SOURCES.ukToolkit,
      SOURCES.nhsClean,
      SOURCES.nhsUlcers,
      SOURCES.nhsToothache,
      SOURCES.nidcrOlder,
      SOURCES.nhsGum,
    ],
  },
];
