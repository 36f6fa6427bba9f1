const EMERGENCY_SYMPTOMS = [
  'airwayDifficulty',
  'eyeOrNeckSwelling',
  'spreadingInfection',
  'heavyBleeding',
  'faceOrJawInjury',
  'headInjury',
] as const;

const SAME_DAY_SYMPTOMS = [
  'knockedOutTooth',
  'badlyBrokenTooth',
  'deepCut',
  'abscess',
  'severePain',
  'extractionComplication',
  'severeGumDisease',
  'growingOrPersistentLesion',
] as const;

/** Ordered by urgency, emergencies first. */
export const URGENT_SYMPTOMS = [...EMERGENCY_SYMPTOMS, ...SAME_DAY_SYMPTOMS] as const;

export type UrgentSymptom = (typeof URGENT_SYMPTOMS)[number];

export function isEmergencySymptom(symptom: UrgentSymptom): boolean {
  return EMERGENCY_SYMPTOMS.some((emergencySymptom) => emergencySymptom === symptom);
}
