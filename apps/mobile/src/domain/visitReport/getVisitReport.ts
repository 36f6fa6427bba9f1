import type { DatabaseReader } from '../../database/appDatabase';
import type { DeviceLocale } from '../../services/deviceInfo';
import { getCareSummary, type CareSummary } from '../careSessions/getCareSummary';
import { getCountedCareRange } from '../careSessions/getCountedCareRange';
import { getCostList, getDefaultCurrency, type CostList } from '../costEstimate/costRepository';
import { shiftLocalDate } from '../dates/localDate';
import type { LesionWithEvents } from '../lesions/lesion';
import { listHistoryEntries } from '../lesions/lesionHistory';
import { listActiveLesions, listLesionsClosedSince } from '../lesions/lesionRepository';
import { listMouthReadings } from '../photoReadings/readingRepository';
import type { PhotoEntry } from '../photos/photo';
import type { PhotoPair } from '../photos/photoPair';
import { listLesionPhotos } from '../photos/photoRepository';
import { getNextVisitDate, listOpenQuestions } from '../visitQuestions/visitQuestionRepository';
import { listReportPhotos, type ReportLesion, type VisitReport } from './visitReport';

const CARE_DAY_COUNT = 90;
/** Six months, a common interval between check-ups. */
const CLOSED_LESION_DAY_COUNT = 183;

interface ReportRequest {
  currentDate: string;
  /** The current care day, which is the day before `currentDate` until "My day ends at". */
  careDate: string;
  locale: DeviceLocale;
  pairs: PhotoPair[];
}

/** Every section. `selectReportSections` applies the user's choice. */
export function getVisitReport(database: DatabaseReader, request: ReportRequest): VisitReport {
  const { currentDate, careDate, locale, pairs } = request;
  const lesions = listActiveLesions(database).map((lesion) => getReportLesion(database, lesion));
  const closedLesions = listLesionsClosedSince(
    database,
    shiftLocalDate(currentDate, -CLOSED_LESION_DAY_COUNT),
  ).map((lesion) => getReportLesion(database, lesion));
  return {
    currentDate,
    visitDate: getNextVisitDate(database, currentDate),
    lesions,
    closedLesions,
    pairs,
    questions: listOpenQuestions(database),
    care: getRecentCare(database, careDate),
    cost: getIncludedCosts(database, locale),
    readings: listLatestReadings(database, listReportPhotos({ lesions, closedLesions, pairs })),
  };
}

function getReportLesion(database: DatabaseReader, lesion: LesionWithEvents): ReportLesion {
  const allPhotos = listLesionPhotos(database, lesion.id);
  const photos = allPhotos.filter((_, index) => index === 0 || index === allPhotos.length - 1);
  // A photo that is not printed still belongs to the history when it has a note.
  const annotatedPhotos = allPhotos.filter((photo) => photo.note && !photos.includes(photo));
  return { ...lesion, photos, history: listHistoryEntries(lesion, annotatedPhotos) };
}

function getRecentCare(database: DatabaseReader, careDate: string): CareSummary | null {
  const range = getCountedCareRange(database, careDate);
  if (!range) return null;
  const earliestDate = shiftLocalDate(range.endDate, 1 - CARE_DAY_COUNT);
  const startDate = range.startDate > earliestDate ? range.startDate : earliestDate;
  const summary = getCareSummary(database, startDate, range.endDate);
  return summary.sessionCount > 0 ? summary : null;
}

function getIncludedCosts(database: DatabaseReader, locale: DeviceLocale): CostList | null {
  const { plan, items } = getCostList(database, getDefaultCurrency(locale));
  const includedItems = items.filter((item) => item.isIncluded);
  return includedItems.length > 0 ? { plan, items: includedItems } : null;
}

function listLatestReadings(
  database: DatabaseReader,
  photos: PhotoEntry[],
): VisitReport['readings'] {
  const photoIds = photos.map(({ id }) => id);
  const readings = listMouthReadings(database, photoIds);
  return photos.flatMap((photo) => {
    const reading = readings.find(({ photoId }) => photoId === photo.id);
    return reading ? [{ photo, reading }] : [];
  });
}
