import type { Reading } from '../../database/schema/photoReadings';
import type { CareSummary } from '../careSessions/getCareSummary';
import type { CostList } from '../costEstimate/costRepository';
import type { LesionWithEvents } from '../lesions/lesion';
import type { HistoryEntry } from '../lesions/lesionHistory';
import type { PhotoEntry } from '../photos/photo';
import type { PhotoPair } from '../photos/photoPair';
import type { VisitQuestion } from '../visitQuestions/visitQuestionRepository';

export interface ReportLesion extends LesionWithEvents {
  history: HistoryEntry[];
  /** Its first and its latest photo. */
  photos: PhotoEntry[];
}

/** A section that is empty or null is not printed. */
export interface VisitReport {
  currentDate: string;
  visitDate: string | null;
  lesions: ReportLesion[];
  /** Recently healed or examined. */
  closedLesions: ReportLesion[];
  pairs: PhotoPair[];
  questions: VisitQuestion[];
  care: CareSummary | null;
  cost: CostList | null;
  /** The latest finished reading of each printed photo. */
  readings: { photo: PhotoEntry; reading: Reading }[];
}

export type ReportSection =
  'lesions' | 'closedLesions' | 'questions' | 'care' | 'cost' | 'readings';

/** Money and a model's words reach the dentist only when the user asks for that. */
export const DEFAULT_REPORT_SECTIONS: Record<ReportSection, boolean> = {
  lesions: true,
  closedLesions: true,
  questions: true,
  care: true,
  cost: false,
  readings: false,
};

/** Empties the sections that are off, and drops the readings of their photos. */
export function selectReportSections(
  fullReport: VisitReport,
  sections: Record<ReportSection, boolean>,
): VisitReport {
  const report = {
    ...fullReport,
    lesions: sections.lesions ? fullReport.lesions : [],
    closedLesions: sections.closedLesions ? fullReport.closedLesions : [],
    questions: sections.questions ? fullReport.questions : [],
    care: sections.care ? fullReport.care : null,
    cost: sections.cost ? fullReport.cost : null,
  };
  const photoIds = listReportPhotos(report).map(({ id }) => id);
  const readings = fullReport.readings.filter(({ photo }) => photoIds.includes(photo.id));
  return { ...report, readings: sections.readings ? readings : [] };
}

export function listPairPhotos({ older, newer }: PhotoPair): PhotoEntry[] {
  return older ? [older, newer] : [newer];
}

export function listReportPhotos(
  report: Pick<VisitReport, 'lesions' | 'closedLesions' | 'pairs'>,
): PhotoEntry[] {
  return [
    ...report.lesions.flatMap(({ photos }) => photos),
    ...report.pairs.flatMap(listPairPhotos),
    ...report.closedLesions.flatMap(({ photos }) => photos),
  ];
}

export function isReportEmpty(report: VisitReport): boolean {
  const { lesions, closedLesions, pairs, questions, care, cost } = report;
  const lists = [lesions, closedLesions, pairs, questions];
  return lists.every((list) => list.length === 0) && !care && !cost;
}
