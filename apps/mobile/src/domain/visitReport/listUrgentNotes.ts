import { formatLesionTitle } from '../lesions/lesionText';
import { PHOTO_VIEW_LABELS } from '../photos/photoViews';
import { detectUrgentSymptoms } from '../urgentCare/detectUrgentSymptoms';
import { listPairPhotos, type VisitReport } from './visitReport';

export interface ReportNote {
  /** "Sore on left cheek" or "Front photo". */
  subject: string;
  localDate: string;
  note: string;
}

/** The printed notes of active spots and photos that mention an urgent symptom, newest first. */
export function listUrgentNotes({ lesions, pairs }: VisitReport): ReportNote[] {
  const lesionNotes = lesions.flatMap((lesion) =>
    [...lesion.history, ...lesion.photos].map(({ localDate, note }) => ({
      subject: formatLesionTitle(lesion),
      localDate,
      note,
    })),
  );
  const photoNotes = pairs.flatMap(listPairPhotos).map(({ photoView, localDate, note }) => ({
    subject: `${PHOTO_VIEW_LABELS[photoView]} photo`,
    localDate,
    note,
  }));
  return [...lesionNotes, ...photoNotes]
    .filter(({ note }) => note !== '' && detectUrgentSymptoms(note).length > 0)
    .sort((first, second) => Date.parse(second.localDate) - Date.parse(first.localDate));
}
