import type { Pack } from '../pack';
import { SOURCES } from '../sources';

export const WARNING_SIGN_PACKS: readonly Pack[] = [
  {
    id: 'oralCancer',
    title: 'Oral cancer warning signs',
    summary: 'Sores, patches and lumps',
    conditionCode: 'K13.70',
    keywords: 'tumor tumour lump bump growth patch lesion numb hoarse hpv tobacco',
    bodyMd: `## What to watch for
Oral cancer is cancer of the mouth or lip. Watch for:

- a sore that won’t heal
- a red or white patch
- a lump or thickening in your lip, mouth or neck
- numbness, hoarseness or earache
- trouble swallowing or moving the jaw
- weight loss you can’t explain

Usually there is another explanation. These signs still need checking, because **early cancer may not hurt** and is easier to treat.

## What helps
You can lower your risk by avoiding every kind of tobacco and not drinking heavily. The two combined are much riskier than either alone. Risk also rises with age, HPV and a lot of time in the sun.

Keep up your dental visits. Some cancers are first noticed at a routine exam.

## When to see a dentist
**Don’t wait with a lump or a red or white patch.** The NHS sets no waiting period for them.

Have any other sign checked once it has lasted more than two weeks, as US guidance advises. For an ulcer, the NHS allows three.`,
    sources: [SOURCES.nidcrOlder, SOURCES.nciOral, SOURCES.nhsCancer],
  },
  {
    id: 'emergencies',
    title: 'Dental emergencies',
    summary: 'First aid for teeth',
    conditionCode: 'K04.7',
    keywords:
      'emergency urgent abscess infection pus swelling swollen fever knocked injury accident toothache pain',
    bodyMd: `## When to get emergency help
**Call your local emergency number** if:

- it’s hard to breathe, swallow or speak, and you have a swollen mouth or neck or may have an abscess
- a tooth hurts and your neck or the area around an eye is swollen
- you may have an abscess, and an eye hurts or swells, your sight suddenly changes, or your mouth is very swollen or hard to open
- your mouth is bleeding heavily and won’t stop
- your face or jaw is seriously injured
- you were hit on the head or face, then blacked out, threw up or saw double

## A knocked-out adult tooth
1. Pick it up by the crown, the part you bite with.
2. If it’s dirty, clean it in milk, saline or saliva.
3. Gently put it back in its socket, and hold it there by biting on a cloth.
4. Can’t get it in? Keep it in milk or saliva.
5. Call a dentist right away, even if you can’t find the tooth. Try to be seen **within an hour**.

Never put a baby tooth back. That can harm the adult tooth below.

## An abscess
An abscess is a buildup of pus, and it won’t go away without treatment. Signs include strong pain, a foul taste, a swollen face and fever.

## What helps while you wait
Stick to soft, lukewarm food. Never take more than a painkiller’s stated dose. Aspirin is not for anyone under 16.

## When to see a dentist
Contact a dentist **today** for signs of an abscess, a badly broken tooth, or severe pain that painkillers don’t touch. Any toothache still there after two days needs a dentist.`,
    sources: [
      SOURCES.nhsUrgent,
      SOURCES.nhsKnockedOut,
      SOURCES.nhsAbscess,
      SOURCES.nhsToothache,
      SOURCES.walesCracked,
    ],
  },
];
