import type { DatabaseReader } from '../../database/appDatabase';
import type { Reading } from '../../database/schema/photoReadings';
import type { DeviceLocale } from '../../services/deviceInfo';
import { getFirstCareDate } from '../careCharts/getCareYear';
import { getCareSummary, type CareSummary } from '../careSessions/getCareSummary';
import { getCostList, getDefaultCurrency, type CostList } from '../costEstimate/costQueries';
import { shiftLocalDate } from '../dates/localDate';
import type { LesionWithEvents } from '../lesions/lesion';
import { listHistoryEntries, type HistoryEntry } from '../lesions/lesionHistory';
import { listActiveLesions } from '../lesions/lesionRepository';
import { listPastReadings } from '../photoReadings/readingRepository';
import type { PhotoEntry } from '../photos/photo';
import type { PhotoPair } from '../photos/photoPair';
import { listLesionPhotos } from '../photos/photoRepository';
import {
  getNextVisitDate,
  listOpenQuestions,
  type VisitQuestion,
} from '../visitQuestions/visitQuestionQueries';

const CARE_DAY_COUNT = 90;

export type ReportSection = 'lesions' | 'questions' | 'care' | 'cost' | 'readings';

/** Money and a model's words reach the dentist only when the user asks for that. */
export const DEFAULT_REPORT_SECTIONS: Record<ReportSection, boolean> = {
  lesions: true,
  questions: true,
  care: true,
  cost: false,
  readings: false,
};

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
  pairs: PhotoPair[];
  questions: VisitQuestion[];
  care: CareSummary | null;
  cost: CostList | null;
  /** The latest finished reading of each printed photo. */
  readings: { photo: PhotoEntry; reading: Reading }[];
}

interface ReportRequest {
  currentDate: string;
  locale: DeviceLocale;
  pairs: PhotoPair[];
  sections: Record<ReportSection, boolean>;
}

export function getVisitReport(database: DatabaseReader, request: ReportRequest): VisitReport {
  const { currentDate, locale, pairs, sections } = request;
  const lesions = sections.lesions ? listReportLesions(database) : [];
  return {
    currentDate,
    visitDate: getNextVisitDate(database, currentDate),
    lesions,
    pairs,
    questions: sections.questions ? listOpenQuestions(database) : [],
    care: sections.care ? getRecentCare(database, currentDate) : null,
    cost: sections.cost ? getIncludedCosts(database, locale) : null,
    readings: sections.readings ? listReadings(database, listReportPhotos({ lesions, pairs })) : [],
  };
}

export function listPairPhotos({ older, newer }: PhotoPair): PhotoEntry[] {
  return older ? [older, newer] : [newer];
}

export function listReportPhotos(report: Pick<VisitReport, 'lesions' | 'pairs'>): PhotoEntry[] {
  const lesionPhotos = report.lesions.flatMap(({ photos }) => photos);
  return [...lesionPhotos, ...report.pairs.flatMap(listPairPhotos)];
}

export function isReportEmpty({ lesions, pairs, questions, care, cost }: VisitReport): boolean {
  return lesions.length + pairs.length + questions.length === 0 && !care && !cost;
}

function listReportLesions(database: DatabaseReader): ReportLesion[] {
  return listActiveLesions(database).map((lesion) => {
    const allPhotos = listLesionPhotos(database, lesion.id);
    const photos = allPhotos.filter((_, index) => index === 0 || index === allPhotos.length - 1);
    // A photo that is not printed still belongs to the history when it has a note.
    const annotatedPhotos = allPhotos.filter((photo) => photo.note && !photos.includes(photo));
    return { ...lesion, photos, history: listHistoryEntries(lesion, annotatedPhotos) };
  });
}

/** Days before the first session ever are not counted as missed. */
function getRecentCare(database: DatabaseReader, currentDate: string): CareSummary | null {
  const firstDate = getFirstCareDate(database);
  if (firstDate === null || firstDate > currentDate) return null;
  const earliestDate = shiftLocalDate(currentDate, 1 - CARE_DAY_COUNT);
  const startDate = firstDate > earliestDate ? firstDate : earliestDate;
  const summary = getCareSummary(database, startDate, currentDate);
  return summary.sessionCount > 0 ? summary : null;
}

function getIncludedCosts(database: DatabaseReader, locale: DeviceLocale): CostList | null {
  const { plan, items } = getCostList(database, getDefaultCurrency(locale));
  const includedItems = items.filter((item) => item.isIncluded);
  return includedItems.length > 0 ? { plan, items: includedItems } : null;
}

function listReadings(database: DatabaseReader, photos: PhotoEntry[]): VisitReport['readings'] {
  return photos.flatMap((photo) => {
    const reading = listPastReadings(database, photo.id).find(
      ({ status, photoSubject }) => status === 'done' && photoSubject === 'mouth',
    );
    return reading ? [{ photo, reading }] : [];
  });
}
