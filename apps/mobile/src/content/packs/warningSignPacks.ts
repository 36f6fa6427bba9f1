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
- a lump or thickened area in the mouth, lip or neck
- numbness, hoarseness or earache
- trouble swallowing or moving the jaw
- weight loss you can’t explain

These signs usually turn out to be something else. They still need checking, because **early cancer may not hurt** and is easier to treat.

## What helps
Tobacco in any form and heavy drinking raise the risk, far more so together. HPV, age and long sun exposure also count.

Keep up your dental visits. Some cancers are first noticed at a routine exam.

## When to see a dentist
**Don’t wait with a lump or a red or white patch.** The NHS sets no waiting period for them.

Have any other sign checked once it has lasted more than two weeks, as US guidance advises. The NHS uses three weeks for ulcers.`,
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
**Call your local emergency number** if mouth or neck swelling makes it hard to breathe, swallow or speak, or if a toothache comes with swelling around an eye or in the neck. Do the same for heavy bleeding that won’t stop, or a serious face or jaw injury.

## A knocked-out adult tooth
1. Pick it up by the crown, the part you bite with.
2. Rinse off dirt with milk, saline or saliva.
3. Ease it into the socket and bite on a cloth.
4. If it won’t go in, carry it in milk or saliva.
5. Aim to reach a dentist **within the hour**.

Never put a baby tooth back. That can harm the adult tooth below.

## An abscess
An abscess is a pocket of pus that doesn’t clear by itself. Signs include strong pain, a foul taste, a swollen face and fever.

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
