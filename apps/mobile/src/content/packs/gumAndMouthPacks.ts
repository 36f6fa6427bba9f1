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
Gums react to plaque that isn’t cleaned away. They turn red, swell and bleed easily. This mild stage is **gingivitis**.

**Periodontitis** goes deeper. The gum pulls away from the tooth, leaving pockets that get infected, and teeth can come loose as the bone holding them is lost.

Nothing raises your risk more than tobacco, which also makes treatment less effective. Your age, your genes and diabetes matter too.

## What helps
Gingivitis is usually reversible. It takes both your own care every day and cleanings at the dentist. Brush twice a day, and clean between your teeth once a day.

## When to see a dentist
Book a visit if your gums bleed when you brush, or are sore and swollen. A dentist measures the pockets with a probe, and sometimes takes X-rays of the bone. In healthy gums, pockets are typically 1 to 3 mm deep.

Contact a dentist **today** if your gums become very painful and swollen or a tooth is getting loose, or if you also find ulcers, red patches or a lump.`,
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
If your teeth seem to have grown longer, your gums may have pulled back. This is called **recession**. It uncovers the roots, which can then decay.

**Sensitivity** is pain from hot, cold, sweet or sour things. It can start once acid has worn through the enamel to the dentin beneath.

Either one can point to gum disease.

## What helps
Be gentle where tooth meets gum:

- Use a soft brush.
- Press lightly, and move in small circles rather than scrubbing.
- Use fluoride toothpaste, which toughens enamel, and spit rather than rinse.

Having acidic food and drink less often helps limit enamel wear.

## When to see a dentist
Ask a dentist to look if your teeth seem longer or have become sensitive. **The cause is worth checking**, because a sensitive tooth may have a cavity or an abscess, or be a sign that you grind. Book a visit too if your gums bleed when you brush.`,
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
A mouth ulcer, or **canker sore**, typically looks like a little gray circle edged in red. It isn’t contagious, and it usually clears up by itself within a week or two. Cold sores are a different problem, caused by a virus.

Ulcers often follow a small injury, such as biting your cheek, a burn, or a sharp tooth or braces that rub. Stress, hormone changes and being short of iron or B vitamins can set them off too.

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

Getting older doesn’t explain it. Often the reason is a medicine, or being dehydrated. Other possibilities are anxiety, breathing through your mouth, diabetes, Sjögren’s syndrome and treatment for cancer.

## What helps
- Take frequent sips of water through the day.
- Chew sugar-free gum.
- Cut back on caffeine, alcohol and tobacco, which make it worse.
- Choose a mouthwash without alcohol.
- Ask a pharmacist about moisturizing gels or sprays.

If you suspect a prescribed medicine, **keep taking it** until you have had medical advice.

## When to see a dentist or doctor
If the dryness gets in the way of eating or talking, see a doctor. Do the same if you’ve tried these steps for a few weeks without relief.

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

Mints and mouthwash may freshen your breath. Keep mouthwash for a different time than brushing, so it doesn’t wash away the toothpaste’s fluoride. If the smell comes from a health problem, it may go once that problem is treated.

## When to see a dentist
Book a visit if you’ve tried these steps for a few weeks and the smell is still there. Book too if you also have a loose tooth, a toothache or sore gums.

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
