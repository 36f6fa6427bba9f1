export const URGENT_SYMPTOMS = [
  // Emergency care now.
  'airwayDifficulty',
  'eyeOrNeckSwelling',
  'spreadingInfection',
  'heavyBleeding',
  'faceOrJawInjury',
  'headInjury',
  // The person asks about emergency care, whatever the symptom.
  'emergencyConcern',
  // A dentist today.
  'knockedOutTooth',
  'badlyBrokenTooth',
  'deepCut',
  'abscess',
  'severePain',
  'extractionComplication',
  'severeGumDisease',
  'growingOrPersistentLesion',
] as const;

export type UrgentSymptom = (typeof URGENT_SYMPTOMS)[number];
