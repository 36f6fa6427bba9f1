/** The conditions that a reading can name, by ICD-10-CM code. */
export type ConditionCode = 'K05.10' | 'K06.010' | 'K03.6' | 'K03.7' | 'K02.9' | 'K03.81';

/** Every name is a regular expression source, matched as whole words in normalized text. */
export const NAMES_BY_CONDITION_CODE: Record<ConditionCode, string> = {
  'K05.10': 'gingivitis|gum disease|(?:gum|gingival) inflammation',
  'K06.010': 'reced(?:e[sd]?|ing)|recession',
  'K03.6': 'plaque|tartar|calculus',
  'K03.7': 'intrinsic stain\\w*',
  'K02.9': 'decay\\w*|cavit(?:y|ies|ation)|cari(?:es|ous)|rot(?:ten|ting)?',
  'K03.81': 'crack(?:s|ed)?|fractur\\w+',
};

/** No label allows these. The suffixes cover clinical terms that are not listed by name. */
const OTHER_CONDITION_NAMES = [
  '(?:pre ?)?cancer\\w*|tumou?rs?|malignan\\w+|benign|neoplas\\w+|lesions?|cysts?|polyps?',
  'abscess\\w*|infect(?:ions?|ed)|periodontal|pyorrho?ea|trench mouth|bone loss|dry socket',
  '(?<!gum )diseases?|disorders?|syndromes?|deficienc\\w+|diabetes|scurvy|allerg\\w+',
  'thrush|candida|yeast|fungal|herpe\\w+|hpv|cold sores?|fever blisters?|lichen planus',
  'canker(?: sores?)?|ulcer\\w*|aphth\\w+|mucoceles?|geographic tongue',
  'erosion|eroded|acid wear|abrasion|attrition|deminerali[sz]\\w+|bruxism|grinding',
  'dry mouth|xerostomia|bad breath|malocclusion|crowd(?:ed|ing)|impacted|tmj|tmd',
  '(?!gingivitis|diagnosis|prognosis|aroma)[a-z]{2,}(?:itis|osis|iasis|plakia|plasia|omas?|a?emia)',
].join('|');

export const ALL_CONDITION_NAMES = [
  ...Object.values(NAMES_BY_CONDITION_CODE),
  OTHER_CONDITION_NAMES,
].join('|');
