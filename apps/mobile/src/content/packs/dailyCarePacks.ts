import type { Pack } from '../pack';
import { SOURCES } from '../sources';

export const DAILY_CARE_PACKS: readonly Pack[] = [
  {
    id: 'brushing',
    title: 'Brushing',
    summary: 'Two minutes, twice a day',
    conditionCode: null,
    keywords: 'brush toothbrush electric manual bristles technique scrub routine',
    bodyMd: `## What it is
Brushing clears plaque, a clingy layer of bacteria, from your teeth. Aim for **twice a day, about two minutes each time**, with one brush just before bed. The two minutes are for brushing alone.

## What helps
- Clean all three sides of every tooth: the cheek side, the tongue side and the biting side.
- Tilt the bristles toward the gums and move in small, light circles. Don’t scrub hard.
- Use fluoride toothpaste. Spit when you finish and skip the water, so the fluoride stays on your teeth.
- Change your brush every two to three months.

## Choosing a brush
A small head with soft or medium bristles suits most adults. Manual and electric brushes both do the job, and being thorough matters more than the model. In trials, electric brushes left about 11% less plaque and 6% less gum inflammation after one to three months. That evidence is of moderate quality.

## When to see a dentist
Book a visit if your gums bleed when you brush, or are sore and swollen.`,
    sources: [
      SOURCES.nhsClean,
      SOURCES.hrsaBrushing,
      SOURCES.cochranePowered,
      SOURCES.nhsAbscess,
      SOURCES.nhsGum,
    ],
  },
  {
    id: 'betweenTeeth',
    title: 'Cleaning between teeth',
    summary: 'Floss and small brushes',
    conditionCode: null,
    keywords: 'floss flossing flosser interdental tape toothpick pick waterpik gaps food stuck',
    bodyMd: `## What it is
Bristles miss the surfaces where teeth touch, so plaque stays there until something else removes it. Clean between your teeth **once a day**, ideally before you brush.

## What helps
Use an interdental brush wherever one fits snugly, and keep floss or tape for the tight gaps. To floss:

1. Guide the floss in without snapping it.
2. Curve it around one tooth.
3. Wipe up and down, to just under the gum.
4. Do the same for the tooth next to it.

If string floss is awkward, try a floss holder, a threader or a water flosser. The NHS advises against wooden toothpicks, which can injure the gum.

## What the evidence says
Adding floss to brushing may lessen gum inflammation, though that evidence is of low certainty. The flossing trials did not measure tooth decay.

## When to see a dentist
Book a visit if your gums bleed when you brush, or are sore and swollen. Plaque that has hardened into tartar won’t come off with floss. That takes a dentist or hygienist.`,
    sources: [
      SOURCES.hrsaBrushing,
      SOURCES.nhsClean,
      SOURCES.nhsGum,
      SOURCES.ukToolkit,
      SOURCES.cochraneInterdental,
      SOURCES.nidcrOlder,
    ],
  },
  {
    id: 'fluoride',
    title: 'Fluoride and rinsing',
    summary: 'Spit, don’t rinse',
    conditionCode: null,
    keywords: 'toothpaste paste mouthwash mouthrinse rinse spit varnish gargle',
    bodyMd: `## What it is
Fluoride toughens enamel and can repair decay at its earliest stage. It works for adults as well as children.

## What helps
- **Check your toothpaste.** UK guidance for adults is 1,350 to 1,500 parts per million (ppm) of fluoride. The packaging gives the figure.
- **Spit, don’t rinse.** Skip the water after brushing, so the fluoride stays on your teeth.
- **Keep mouthwash for another time of day.** Used right after brushing, it washes away the toothpaste’s fluoride. That goes for fluoride mouthwash too.
- **Wait before you eat.** Leave half an hour between a fluoride mouthwash and any food or drink.

## When to see a dentist
Ask about extra fluoride if your risk of decay is higher. Sugary or acidic snacks, low saliva, braces and exposed roots all raise it. A dentist may offer a daily fluoride rinse, a varnish or a prescription-strength toothpaste.

Fluoride from a dentist can turn early decay around, but a hole in a tooth usually needs a filling.`,
    sources: [
      SOURCES.hrsaBrushing,
      SOURCES.nidcrOlder,
      SOURCES.ukToolkit,
      SOURCES.nhsClean,
      SOURCES.cdcCavities,
      SOURCES.nhsDecay,
    ],
  },
  {
    id: 'sugar',
    title: 'Sugar, diet and erosion',
    summary: 'How much and how often',
    conditionCode: 'K03.2',
    keywords: 'sweets candy soda pop cola fizzy drinks juice snack acid enamel wear food eat',
    bodyMd: `## What it is
“Free sugars” are added sugars, plus those in honey, syrup and juice. They are the most common risk factor for tooth decay.

Acid is a separate problem. Having acidic food or drink often can wear enamel away, which is called **erosion**.

## What helps
- Keep sweet things to mealtimes. How often you have sugar matters as well as how much.
- Avoid anything sugary at bedtime, because saliva slows at night.
- Cut back on sweetened fizzy drinks.
- Limit juice and smoothies to 150 ml (about 5 fl oz) a day.

## How much is too much?
The World Health Organization advises getting under 10% of your daily energy from free sugars, and ideally under 5%. That limit covers free sugars only, so a total sugar figure from a food log can’t be compared with it directly.

## When to see a dentist
Have it checked if hot, cold, sweet or sour things hurt your teeth. Worn enamel can cause that, and so can a cavity.`,
    sources: [
      SOURCES.whoSugars,
      SOURCES.ukToolkit,
      SOURCES.nhsToothache,
      SOURCES.hkErosion,
      SOURCES.nhsDecay,
    ],
  },
  {
    id: 'plaque',
    title: 'Plaque and tartar',
    summary: 'What brushing can’t shift',
    conditionCode: 'K03.6',
    keywords: 'calculus buildup build-up deposit film scale scaling polish hygienist',
    bodyMd: `## What it is
**Plaque** is a clingy layer of bacteria with no color of its own. Left on the teeth, it inflames the gums. It can also set hard as **tartar**, which dentists call calculus.

## What helps
Remove plaque before it hardens:

- Brush twice a day for about two minutes, with the bristles tilted toward the gums.
- Clean between your teeth once a day, where bristles don’t reach.

Neither a brush nor floss shifts tartar. That takes a dentist or hygienist, in an appointment known as a scale and polish.

## What the evidence says
In adults without severe gum disease, scheduled cleanings every 6 or 12 months cut tartar slightly. They barely changed gum inflammation over two to three years. That evidence is of high certainty.

## When to see a dentist
Book a visit to have tartar removed, or if your gums bleed when you brush or are sore and swollen.`,
    sources: [
      SOURCES.hrsaBrushing,
      SOURCES.nidcrGum,
      SOURCES.nidcrOlder,
      SOURCES.nhsClean,
      SOURCES.nhsGum,
      SOURCES.nhsTreatments,
      SOURCES.cochraneScaling,
    ],
  },
];
