import type { Pack } from '../pack';
import { SOURCES } from '../sources';

export const GUM_AND_MOUTH_PACKS: readonly Pack[] = [
  {
    id: 'gumDisease',
    title: 'Gum disease',
    summary: 'Red or bleeding gums',
    conditionCode: 'K05.10',
    relatedConditionCodes: ['K05.30'],
    keywords:
      'gingivitis periodontitis periodontal gums bleed bleeding blood swollen inflamed loose wobbly pockets',
    bodyMd: `## What it is
Plaque left on teeth inflames the gums, making them red, puffy and quick to bleed. This mild stage is **gingivitis**.

In **periodontitis**, infected pockets open between gum and tooth. The supporting bone breaks down, which can loosen teeth.

Tobacco is the leading risk factor, and it makes treatment work less well. Diabetes, age and genes also play a part.

## What helps
Gingivitis can usually be undone by daily cleaning plus professional cleanings. Brush twice a day, and clean between your teeth once a day.

## When to see a dentist
Book a visit if your gums bleed when you brush, or are sore and swollen. A dentist measures the pockets with a probe, and sometimes takes X-rays of the bone. In healthy gums, pockets are typically 1 to 3 mm deep.

Contact a dentist **today** if you also have very painful swollen gums, loosening teeth, ulcers, red patches or a lump.`,
    sources: [
      SOURCES.nhsGum,
      SOURCES.nidcrGum,
      SOURCES.medlineplusGum,
      SOURCES.nidcrOlder,
      SOURCES.nhsClean,
    ],
  },
  {
    id: 'recedingGums',
    title: 'Receding gums and sensitivity',
    summary: 'Longer teeth, twinges',
    conditionCode: 'K06.010',
    keywords: 'recession recede shrinking sensitive cold hot twinge exposed root gumline',
    bodyMd: `## What it is
When gums draw back, teeth look longer. This is called **recession**. It uncovers the roots, which can then decay.

**Sensitivity** is pain from hot, cold, sweet or sour things. It can start once acid has worn through the enamel to the dentin beneath.

Receding gums and sensitive teeth are both possible signs of gum disease.

## What helps
The general advice for cleaning at the gum line is:

- Use a soft brush.
- Press lightly, and move in small circles rather than scrubbing.
- Use fluoride toothpaste, which toughens enamel, and spit rather than rinse.

Having acidic food and drink less often helps limit enamel wear.

## When to see a dentist
Ask a dentist to look if your teeth seem longer or have become sensitive. **The cause is worth checking**, because sensitivity can also come from a cavity, from grinding or from an abscess. Book a visit too if your gums bleed when you brush.`,
    sources: [
      SOURCES.nidcrGum,
      SOURCES.nidcrOlder,
      SOURCES.hkErosion,
      SOURCES.hrsaBrushing,
      SOURCES.nhsClean,
      SOURCES.nhsDecay,
      SOURCES.nhsGrinding,
      SOURCES.nhsAbscess,
      SOURCES.nhsGum,
    ],
  },
  {
    id: 'mouthUlcers',
    title: 'Mouth ulcers',
    summary: 'Easing canker sores',
    conditionCode: 'K12.0',
    keywords: 'canker sore ulcer aphthous blister bitten cheek tongue lip',
    bodyMd: `## What it is
A typical mouth ulcer, or **canker sore**, is small and round, gray in the middle with a red rim. Most heal without treatment in one to two weeks, and you can’t pass them on. Cold sores are a different problem, caused by a virus.

Common triggers are a bitten cheek, rubbing from braces or a sharp tooth, burns, stress, hormone changes, and low iron or B vitamins.

## What helps
- Eat soft food.
- Use a soft toothbrush.
- Rinse with warm salt water.
- Avoid spicy, sharp or acidic food, which makes ulcers worse.

## When to see a dentist
Have an ulcer examined if it:

- is **still there after two weeks**
- is unlike your usual ulcers
- bleeds
- grows redder and more sore

US guidance says two weeks and the NHS says three. This app uses the shorter wait, because a sore that won’t heal can be a sign of oral cancer.`,
    sources: [SOURCES.nhsUlcers, SOURCES.medlineplusCanker, SOURCES.nidcrOlder],
  },
  {
    id: 'dryMouth',
    title: 'Dry mouth',
    summary: 'Why saliva matters',
    conditionCode: 'R68.2',
    keywords: 'xerostomia saliva thirsty cottonmouth dehydrated medication thrush',
    bodyMd: `## What it is
Dry mouth means having too little saliva. Saliva controls germs, so a shortage invites tooth decay and thrush.

Medicines and dehydration are frequent causes. Mouth breathing, anxiety, cancer treatment, diabetes and Sjögren’s syndrome can also be behind it. Aging alone is not a cause.

## What helps
- Take frequent sips of water through the day.
- Chew sugar-free gum.
- Cut back on caffeine, alcohol and tobacco, which make it worse.
- Choose a mouthwash without alcohol.
- Ask a pharmacist about moisturizing gels or sprays.

If you suspect a prescribed medicine, **keep taking it** until you have had medical advice.

## When to see a dentist or doctor
See a doctor if a few weeks of self-care hasn’t helped, or if eating or talking is hard.

Tell your dentist too. Low saliva raises your risk of decay, and people at higher risk may be offered a fluoride rinse, a varnish or a stronger toothpaste.`,
    sources: [SOURCES.hrsaDry, SOURCES.nhsDry, SOURCES.cdcCavities, SOURCES.ukToolkit],
  },
  {
    id: 'badBreath',
    title: 'Bad breath',
    summary: 'Causes and what to try',
    conditionCode: 'R19.6',
    keywords: 'halitosis smell smelly stink odor odour tongue scraper',
    bodyMd: `## What it is
Bad breath commonly comes from bacteria that collect in the mouth and between the teeth. Other things can contribute:

- strong foods, smoking and fasting
- gum disease and cavities
- dry mouth
- tonsillitis and reflux

## What helps
- Brush twice a day for about two minutes.
- Clean between your teeth once a day, where bristles don’t reach.
- **Gently clean your tongue** once a day.

Mints and mouthwash may freshen your breath. Keep mouthwash for a different time than brushing, so it doesn’t wash away the toothpaste’s fluoride. Where an illness is the cause, treating that illness is what may end the odor.

## When to see a dentist
Book a visit if bad breath outlasts a few weeks of self-care, or comes with sore gums, a toothache or a loose tooth.

A foul taste with strong pain, a swollen face or a fever can mean an abscess. Contact a dentist **today**.`,
    sources: [
      SOURCES.medlineplusBreath,
      SOURCES.nhsBreath,
      SOURCES.nhsClean,
      SOURCES.hrsaBrushing,
      SOURCES.nhsAbscess,
    ],
  },
];
