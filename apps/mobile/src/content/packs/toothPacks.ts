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
Bacteria in your mouth turn what you eat into acid that dissolves enamel. Saliva repairs the damage, and a **cavity** forms when the repair falls behind. About one in five US adults aged 20 to 64 has an untreated cavity.

Early decay often can’t be noticed. Later signs are an ache, a sharp twinge with hot, cold or sweet things, and white, brown or black spots.

## What helps
- Brush twice a day with fluoride toothpaste, which toughens enamel.
- Keep sweet things to mealtimes. Sugary or acidic snacks raise the risk.
- Take extra care if you have low saliva, braces or exposed roots, which raise it too.

## When to see a dentist
Book a visit if you notice any of the signs above, or a toothache lasts more than two days. **A tooth that stops hurting still needs checking**, because cavities keep growing. A filled tooth can decay again, for example under a chipped filling.

Fluoride from a dentist can turn early decay around. A hole usually needs a filling. Decay that reaches the pulp may need root canal treatment or an extraction.`,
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
Teeth grinding can happen by day or in your sleep. Stress is the usual link, along with sleep apnea, some medicines, smoking, alcohol and caffeine.

Clues include an aching jaw, headache, earache, and teeth that are worn, broken or sensitive.

## What helps
Grinding doesn’t always need treating. Relaxation and steady sleep habits may help, and a dentist can fit a night guard.

## If a tooth chips or cracks
A chip or crack is seldom serious, but **it should be seen by a dentist**. Bring any fragment along in milk or saliva. Repairs range from bonding the piece back on to a filling, a crown or root canal treatment.

## When to see a dentist
Book a visit if:

- a tooth is damaged
- you have pain in your face
- a partner hears you grind

Contact a dentist **today** if a tooth is badly broken, or you have a deep cut to the lip or gum.`,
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
Teeth darken with age, smoking, coffee, tea and red wine. Chlorhexidine mouthwash reduces plaque, but stains teeth within four to six weeks of use.

## What helps
Bleaching can lighten teeth. Before you decide:

- It changes natural teeth only. Crowns, dentures and implants keep their shade.
- The result fades, though it may hold for about three years.
- Short-lived sensitivity, and sore or white-patched gums, can follow.

In trials, home bleaching did better than a placebo for up to six months. That evidence is of low to very low certainty, and no product was clearly best.

## When to see a dentist
Talk to a dentist first. The NHS regards whitening through a dentist as safest. It advises against whitening if you are under 18, pregnant or breastfeeding, or if your teeth or gums are unhealthy.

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
Orthodontic care lines teeth up, closes gaps and corrects the bite, in adults as well as children. Appliances are either bonded in place or removable for cleaning. The “invisible” kind is made of clear plastic.

Afterward, a **retainer** holds the result. It may be a fine wire bonded behind the teeth.

## What helps
Decay and gum trouble become more likely during treatment, so good cleaning is a condition of starting.

- Clean around the appliance with the aids your dental team recommends.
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
