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
- Angle the brush at your gum line and make gentle little circles. Hard scrubbing isn’t the goal.
- Use fluoride toothpaste. Afterward, spit but don’t rinse: water would wash the fluoride off.
- Change your brush every two to three months.

## Choosing a brush
How well you brush matters more than what you buy. For most adults, a compact brush, soft or medium, is right, and it can be manual or electric. Electric has a small edge in trials lasting one to three months: plaque was about 11% lower and gum inflammation 6% lower. That evidence is of moderate quality.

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
A toothbrush can’t get into the places where one tooth meets the next. The plaque there needs a different tool. Clean between your teeth **once a day**, ideally before you brush.

## What helps
Match the tool to the gap: a snug interdental brush if there’s room for one, floss or tape if there isn’t. To floss:

1. Guide the floss in without snapping it.
2. Curve it around one tooth.
3. Slide it along the tooth, dipping slightly below the gum line.
4. Do the same for the tooth next to it.

If string floss is awkward, try a floss holder, a threader or a water flosser. The NHS advises against wooden toothpicks, which can injure the gum.

## What the evidence says
People who floss as well as brush may have less inflamed gums, though the evidence is of low certainty. Those trials didn’t look at tooth decay.

## When to see a dentist
Book a visit if your gums bleed when you brush, or are sore and swollen. Plaque that has hardened into tartar won’t come off with floss, so ask a dentist or hygienist to remove it.`,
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
Fluoride makes the outer layer of your teeth, the enamel, stronger. It can even mend decay that has only just begun, and you don’t outgrow the benefit.

## What helps
- **Check your toothpaste.** UK guidance for adults is 1,350 to 1,500 parts per million (ppm) of fluoride. The packaging gives the figure.
- **Spit, don’t rinse.** Skip the water after brushing, so the fluoride stays on your teeth.
- **Don’t follow brushing with mouthwash.** It carries off the fluoride you just put on, so pick another time of day. That goes for fluoride mouthwash too.
- **Wait before you eat.** After a fluoride mouthwash, hold off eating and drinking for 30 minutes.

## When to see a dentist
Ask about extra fluoride if your risk of decay is higher. That includes people who wear braces, have a dry mouth or exposed roots, or snack on sweet or acidic things. The options are a stronger toothpaste on prescription, a varnish, or a rinse to use each day.

Caught early, decay can be reversed with a dentist’s fluoride treatment. Once there’s a hole, it usually has to be filled.`,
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
The most common risk factor for tooth decay is “free sugars.” The term covers any sugar added to food or drink, and it counts juice, honey and syrup too.

Acid is a separate problem. When your teeth meet acidic food or drink again and again, they can lose enamel. Dentists call this **erosion**.

## What helps
- Keep sweet things to mealtimes. Frequency counts, not just the amount of sugar.
- Avoid anything sugary at bedtime, because saliva slows at night.
- Drink less sweetened soda.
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
    summary: 'What brushing leaves behind',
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
Trials tested routine cleanings, once or twice a year, in adults who had no severe gum disease. After two to three years, there was a little less tartar and almost no difference in gum inflammation. That evidence is of high certainty.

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
