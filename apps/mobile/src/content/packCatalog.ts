import type { Pack } from './pack';
import { DAILY_CARE_PACKS } from './packs/dailyCarePacks';
import { GUM_AND_MOUTH_PACKS } from './packs/gumAndMouthPacks';
import { TOOTH_PACKS } from './packs/toothPacks';
import { WARNING_SIGN_PACKS } from './packs/warningSignPacks';

export const PACK_CATEGORIES: readonly { title: string; packs: readonly Pack[] }[] = [
  { title: 'Daily care', packs: DAILY_CARE_PACKS },
  { title: 'Teeth', packs: TOOTH_PACKS },
  { title: 'Gums and mouth', packs: GUM_AND_MOUTH_PACKS },
  { title: 'Warning signs', packs: WARNING_SIGN_PACKS },
];

export const PACKS: readonly Pack[] = PACK_CATEGORIES.flatMap((category) => category.packs);
