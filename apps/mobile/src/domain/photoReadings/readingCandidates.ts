import type { VisionLabel } from '../../database/schema/photoReadings';
import type { ConditionCode } from '../inference/conditionTerms';
import { LABEL_DEFINITIONS } from './visionLabels';

export const CONDITION_NAMES: Record<ConditionCode, string> = {
  'K05.10': 'Inflamed gums',
  'K06.010': 'Receding gums',
  'K03.6': 'Plaque, tartar or surface stain',
  'K03.7': 'Tooth discoloration',
  'K02.9': 'Tooth decay',
  'K03.81': 'Cracked tooth',
};

export interface ReadingCandidates {
  conditionCodes: ConditionCode[];
  careTasks: [string, ...string[]];
  questions: [string, ...string[]];
}

const GENERAL_CARE_TASK = 'Brush for two minutes, twice a day, with fluoride toothpaste';
const GENERAL_QUESTION = 'Is there anything in my mouth that I should keep an eye on?';

/** Everything that a reading with `labels` may say, apart from its description. */
export function getReadingCandidates(labels: readonly VisionLabel[]): ReadingCandidates {
  const definitions = labels.map((label) => LABEL_DEFINITIONS[label]);
  const [careTask = GENERAL_CARE_TASK, ...otherCareTasks] = new Set(
    definitions.flatMap((definition) => definition.careTasks),
  );
  const [question = GENERAL_QUESTION, ...otherQuestions] = new Set(
    definitions.flatMap((definition) => definition.questions),
  );
  return {
    conditionCodes: [...new Set(definitions.flatMap((definition) => definition.conditionCodes))],
    careTasks: [careTask, ...otherCareTasks],
    questions: [question, ...otherQuestions],
  };
}
