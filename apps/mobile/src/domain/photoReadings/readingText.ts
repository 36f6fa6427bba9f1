import type { Reading } from '../../database/schema/photoReadings';
import { describeSoftTissueFindings, LABEL_DEFINITIONS } from './visionLabels';

/** Shown on the Reading screen, and wherever else a reading is quoted. */
export const DIAGNOSIS_NOTICE =
  'This reading is not authorized by any regulator. Only a dentist can diagnose.';

export const DENTIST_ADVICE = 'Have a dentist look at this';

export function describeCondition(conditionName: string): string {
  return `Could be: ${conditionName.toLowerCase()}`;
}

/** One line for a list. A sore, patch or lump comes first, and no line is an all-clear. */
export function summarizeReading(reading: Reading): string {
  if (describeSoftTissueFindings(reading.visionLabels)) return DENTIST_ADVICE;
  if (reading.status !== 'done') return 'Didn’t finish';
  if (reading.photoSubject !== 'mouth') return 'Couldn’t read this photo';
  if (reading.conditionName) return describeCondition(reading.conditionName);
  const labelNames = reading.visionLabels.map((label) => LABEL_DEFINITIONS[label].displayName);
  return labelNames.join(' · ') || 'Nothing picked out. A photo can miss problems.';
}
