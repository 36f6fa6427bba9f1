export type PackId =
  | 'brushing'
  | 'betweenTeeth'
  | 'fluoride'
  | 'sugar'
  | 'plaque'
  | 'toothDecay'
  | 'grinding'
  | 'staining'
  | 'braces'
  | 'gumDisease'
  | 'recedingGums'
  | 'mouthUlcers'
  | 'dryMouth'
  | 'badBreath'
  | 'oralCancer'
  | 'emergencies';

export interface PackSource {
  title: string;
  /** The publisher, with the year where the publication has one. */
  citation: string;
  href: string;
}

export interface Pack {
  id: PackId;
  title: string;
  summary: string;
  /** Markdown limited to level-2 headings, paragraphs, lists and bold text. */
  bodyMd: string;
  sources: readonly PackSource[];
  /** ICD-10-CM code; the key of this pack's entries in the LibraryIndex. */
  conditionCode: string | null;
  /** Other ICD-10-CM codes that this pack explains. */
  relatedConditionCodes?: readonly string[];
  /** Lay terms and UK spellings that a search should match. Never displayed. */
  keywords: string;
}
