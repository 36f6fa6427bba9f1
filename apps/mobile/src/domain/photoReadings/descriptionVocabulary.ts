import type { VisionLabel } from '../../database/schema/photoReadings';

// Every entry is a regular expression source. None may negate, judge, or give a size, side or cause.

/** What a description may say whatever the labels are. */
export const GENERAL_VOCABULARY = [
  'an?|the|this|that|these|those|it|they|there|you|your|its|their|some|one|both|also|what|which|where',
  'in|on|of|at|to|for|about|like|as if|based on|according to|areas?|mouth',
  'is|are|be|being|has|have|may|might|could|can|possibl[ey]|perhaps|sometimes',
  '(?:look|appear|seem|show|suggest|indicate|notice|observe)(?:s|d|ed|ing)?|shown|see|seen|visible|present|noticeable',
  'detected|spotted|noted|picked (?:up|out)|signs?|observations?|appearance|presence',
  'photo|photograph|image|picture|model',
  '(?:only an? )?dentist|dental (?:visit|professional)|please|consider|worth|(?:good idea|want) to|take a (?:closer )?look',
  '(?:ask|check|mention|discuss|confirm)(?:ed|ing)?|examined?|tell(?: what is causing)?',
  'lighting (?:can|may) (?:change|affect) how|not a diagnosis',
];

const TEETH = 'tooth|teeth';
const GUMS = 'gums?|gum ?line|gum tissue';

/** What a description may say about a label that was noticed. */
export const VOCABULARY_BY_LABEL: Record<VisionLabel, string> = {
  gumErythema: `${GUMS}|red(?:ness|dish|der|dened)?|color|inflamed`,
  gumSwelling: `${GUMS}|puff(?:y|iness)|swollen|swelling|inflamed`,
  gumRecession: `${TEETH}|${GUMS}|roots?|part|exposed|near|along|meets`,
  toothDeposit: `${TEETH}|${GUMS}|build ?up|deposits?|near|along|around|close`,
  toothStain: `${TEETH}|yellow(?:ish|ing)?|brown(?:ish)?|colou?r(?:ing|ation)?|tint|hue|stain(?:s|ed|ing)?|discolou?r(?:ed|ation)`,
  toothDarkSpot: `${TEETH}|dark|spots?|holes?`,
  toothFracture: `${TEETH}|chip(?:s|ped)?|broken|edges?`,
  softTissueUlcer: 'sores?',
  softTissuePatch: 'red|white|patch(?:es)?',
  softTissueLump: 'lumps?|bumps?',
  orthodonticAppliance: `${TEETH}|braces|aligners?|wearing`,
  restoration: `${TEETH}|fillings?|crowns?|dental work`,
};
