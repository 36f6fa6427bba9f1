import { normalizeSymptomText } from './normalizeSymptomText';
import { listCombinedSymptoms } from './symptomCombinations';
import { type Finding, hasFinding } from './symptomFindings';
import { URGENT_SYMPTOMS, type UrgentSymptom } from './urgentSymptom';

/** Receives `hasAny`, which tells whether the text has at least one of the given findings. */
type SymptomRule = (hasAny: (...findings: Finding[]) => boolean) => boolean;

const RULE_BY_SYMPTOM: Record<UrgentSymptom, SymptomRule> = {
  airwayDifficulty: (hasAny) =>
    hasAny('troubleBreathingOrSwallowing') ||
    (hasAny('troubleSpeaking', 'airwayComplaint') && hasAny('swelling', 'abscess')),
  eyeOrNeckSwelling: (hasAny) => hasAny('eyeOrNeckSwelling'),
  spreadingInfection: (hasAny) =>
    hasAny('majorMouthSwelling', 'lockedJaw') ||
    (hasAny('eyeSymptom') && hasAny('abscess', 'faceSwelling', 'dentalPain')) ||
    (hasAny('troubleOpeningMouth') &&
      hasAny('abscess', 'infection', 'swelling', 'fever', 'dentalPain')),
  heavyBleeding: (hasAny) => hasAny('heavyBleeding'),
  faceOrJawInjury: (hasAny) =>
    hasAny('faceOrJawInjury') ||
    (hasAny('majorTrauma') && hasAny('faceOrJaw')) ||
    (hasAny('trauma') && hasAny('misalignedJaw', 'troubleOpeningMouth')),
  headInjury: (hasAny) => hasAny('trauma') && hasAny('concussionSign'),
  emergencyConcern: (hasAny) => hasAny('emergencyCare'),

  knockedOutTooth: (hasAny) =>
    hasAny('knockedOutTooth') || (hasAny('trauma') && hasAny('displacedTooth', 'looseTooth')),
  badlyBrokenTooth: (hasAny) =>
    hasAny('badlyBrokenTooth') || (hasAny('brokenTooth') && hasAny('severeBreakSign')),
  deepCut: (hasAny) => hasAny('deepCut'),
  abscess: (hasAny) =>
    hasAny('abscess', 'faceSwelling') ||
    (hasAny('fever') && hasAny('pain', 'severePain', 'swelling', 'infection', 'foulTaste')) ||
    (hasAny('foulTaste') && hasAny('pain', 'swelling')),
  severePain: (hasAny) =>
    hasAny('severePain', 'ineffectivePainkiller') ||
    (hasAny('pain') && hasAny('unrelievedOrDisruptive')),
  extractionComplication: (hasAny) =>
    hasAny('drySocket') ||
    (hasAny('extraction') &&
      (hasAny('continuedBleeding', 'fever', 'infection') ||
        (hasAny('worsening') && hasAny('pain', 'swelling', 'bleeding')))),
  severeGumDisease: (hasAny) =>
    hasAny('gumDisease') && hasAny('veryPainfulGums', 'looseTooth', 'lesion'),
  growingOrPersistentLesion: (hasAny) => hasAny('growingOrPersistentLesion'),
};

/**
 * Returns the emergency and same-day symptoms that English `text` mentions, emergencies first.
 * An empty result means that no wording matched, never that the person is safe.
 */
export function detectUrgentSymptoms(text: string): UrgentSymptom[] {
  const normalizedText = normalizeSymptomText(text);
  const hasAny = (...findings: Finding[]): boolean =>
    findings.some((finding) => hasFinding(normalizedText, finding));
  const combinedSymptoms = listCombinedSymptoms(normalizedText);
  return URGENT_SYMPTOMS.filter(
    (symptom) => combinedSymptoms.includes(symptom) || RULE_BY_SYMPTOM[symptom](hasAny),
  );
}
