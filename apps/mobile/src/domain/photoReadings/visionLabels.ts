import type { VisionLabel } from '../../database/schema/photoReadings';
import type { ConditionCode } from '../inference/conditionTerms';

interface LabelDefinition {
  /** The text of the label's chip. */
  displayName: string;
  /** What the vision model is asked to look for, and what the text model is told. */
  appearance: string;
  conditionCodes: readonly ConditionCode[];
  careTasks: readonly string[];
  questions: readonly string[];
}

const CLEAN_BETWEEN_TEETH = 'Clean between your teeth once a day';
const BRUSH_GUM_LINE = 'Brush along the gum line in small, gentle circles';
const KEEP_FLUORIDE_ON = 'Use fluoride toothpaste, then spit without rinsing';
const NOTE_FIRST_DATE = 'Write down when you first noticed it';
const GUM_CLEANING_QUESTION = 'Are my gums inflamed, and would a cleaning help?';

/** Model-labelled from the packs' sources, and not reviewed by a clinician. */
export const LABEL_DEFINITIONS: Record<VisionLabel, LabelDefinition> = {
  gumErythema: {
    displayName: 'Red gums',
    appearance: 'gums that look red',
    conditionCodes: ['K05.10'],
    careTasks: [CLEAN_BETWEEN_TEETH, BRUSH_GUM_LINE],
    questions: [GUM_CLEANING_QUESTION, 'Am I missing any places along the gum line when I brush?'],
  },
  gumSwelling: {
    displayName: 'Puffy gums',
    appearance: 'gums that look puffy',
    conditionCodes: ['K05.10'],
    careTasks: [BRUSH_GUM_LINE, CLEAN_BETWEEN_TEETH],
    questions: [GUM_CLEANING_QUESTION, 'Should the pockets around my teeth be measured?'],
  },
  gumRecession: {
    displayName: 'Root showing',
    appearance: 'a tooth root showing at the gum line',
    conditionCodes: ['K06.010'],
    careTasks: ['Use a soft brush and light pressure', KEEP_FLUORIDE_ON],
    questions: [
      'Are my gums receding, and what is causing it?',
      'How can I protect any exposed roots?',
    ],
  },
  toothDeposit: {
    displayName: 'Build-up on teeth',
    appearance: 'build-up on the teeth near the gums',
    conditionCodes: ['K03.6'],
    careTasks: [BRUSH_GUM_LINE, CLEAN_BETWEEN_TEETH],
    questions: [
      'Do I have tartar that needs a professional cleaning?',
      'Which places should I clean more carefully?',
    ],
  },
  toothStain: {
    displayName: 'Yellow or brown color',
    appearance: 'a yellow or brown color on the teeth',
    conditionCodes: ['K03.6', 'K03.7'],
    careTasks: ['Cut back on things that stain, such as coffee, tea and tobacco'],
    questions: [
      'Is this color on the surface, or in the tooth itself?',
      'Would a cleaning remove this color?',
    ],
  },
  toothDarkSpot: {
    displayName: 'Dark spot',
    appearance: 'a dark spot or hole on a tooth',
    conditionCodes: ['K02.9'],
    careTasks: [KEEP_FLUORIDE_ON, 'Keep sweet food and drinks to mealtimes'],
    questions: [
      'Is this dark spot decay, and does it need treatment?',
      'Would extra fluoride help my teeth?',
    ],
  },
  toothFracture: {
    displayName: 'Chipped edge',
    appearance: 'a chipped or broken tooth edge',
    conditionCodes: ['K03.81'],
    careTasks: ['Book a visit, and bring any broken piece in milk'],
    questions: [
      'Is this tooth chipped or cracked, and does it need a repair?',
      'Could I be grinding my teeth?',
    ],
  },
  softTissueUlcer: {
    displayName: 'Sore',
    appearance: 'a sore on the gums, tongue, cheek or lip',
    conditionCodes: [],
    careTasks: [NOTE_FIRST_DATE, 'Avoid spicy, sharp and acidic food for now'],
    questions: ['What could be causing this sore?'],
  },
  softTissuePatch: {
    displayName: 'Red or white patch',
    appearance: 'a red or white patch on the gums, tongue, cheek or lip',
    conditionCodes: [],
    careTasks: [NOTE_FIRST_DATE],
    questions: ['Does this patch need any tests?'],
  },
  softTissueLump: {
    displayName: 'Lump',
    appearance: 'a lump on the gums, tongue, cheek or lip',
    conditionCodes: [],
    careTasks: [NOTE_FIRST_DATE],
    questions: ['Does this lump need any tests?'],
  },
  orthodonticAppliance: {
    displayName: 'Braces or aligners',
    appearance: 'braces or aligners',
    conditionCodes: [],
    careTasks: ['Clean around your appliance with the aids your dental team recommends'],
    questions: ['Am I cleaning well enough around my braces or aligners?'],
  },
  restoration: {
    displayName: 'Filling or crown',
    appearance: 'a filling or crown',
    conditionCodes: [],
    careTasks: [KEEP_FLUORIDE_ON, CLEAN_BETWEEN_TEETH],
    questions: ['Are my fillings or crowns still in good shape?'],
  },
};

const SOFT_TISSUE_NOUNS: Partial<Record<VisionLabel, string>> = {
  softTissueUlcer: 'sore',
  softTissuePatch: 'red or white patch',
  softTissueLump: 'lump',
};

/** Names the sore, patch or lump among `labels`, such as "sore and lump". Null when there is none. */
export function describeSoftTissueFindings(labels: readonly VisionLabel[]): string | null {
  const nouns = labels.flatMap((label) => SOFT_TISSUE_NOUNS[label] ?? []);
  return nouns.length === 0 ? null : nouns.join(' and ');
}

/** False when `labels` holds nothing but dental work, which a user could take for an all-clear. */
export function hasPossibleProblem(labels: readonly VisionLabel[]): boolean {
  return labels.some((label) => label !== 'orthodonticAppliance' && label !== 'restoration');
}
