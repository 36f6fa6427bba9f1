/** The conditions that a reading can name, by ICD-10-CM code. */
export type ConditionCode = 'K05.10' | 'K06.010' | 'K03.6' | 'K03.7' | 'K02.9' | 'K03.81';

/** Every term is a regular expression source, matched as whole words in normalized text. */
interface ConditionTerms {
  names: string;
  /** Words for how the condition looks. They imply it, but stating them is not a diagnosis. */
  appearances?: string;
}

export const TERMS_BY_CONDITION_CODE: Record<ConditionCode, ConditionTerms> = {
  'K05.10': {
    names: 'gingivitis|gum disease|(?:gum|gingival) inflammation',
    appearances: 'inflamed|inflammation',
  },
  'K06.010': { names: 'reced(?:e[sd]?|ing)|recession' },
  'K03.6': { names: 'plaque|tartar|calculus', appearances: 'deposits?|build ?up' },
  'K03.7': { names: 'intrinsic stain\\w*', appearances: 'discolou?r\\w*|stain(?:s|ed|ing)?' },
  'K02.9': { names: 'decay\\w*|cavit(?:y|ies|ation)|cari(?:es|ous)|rot(?:ten|ting)?' },
  'K03.81': { names: 'crack(?:s|ed)?|fractur\\w+', appearances: 'chip(?:s|ped)?|broken' },
};

/** No label allows these. The suffixes cover clinical terms that are not listed by name. */
export const OTHER_CONDITION_NAMES = [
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
  ...Object.values(TERMS_BY_CONDITION_CODE).map((terms) => terms.names),
  OTHER_CONDITION_NAMES,
].join('|');
