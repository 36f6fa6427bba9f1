import { careSessions } from '../../src/database/schema/careSessions';
import { lesions } from '../../src/database/schema/lesions';
import { readings } from '../../src/database/schema/photoReadings';
import { photoDrafts, photoEntries } from '../../src/database/schema/photos';

const listIds = (database, table) =>
  database
    .select({ id: table.id })
    .from(table)
    .all()
    .map(({ id }) => id);

const getPhotoParams = (database) => ({ photoId: listIds(database, photoEntries)[0] });
const getLesionParams = (database) => ({ lesionId: listIds(database, lesions)[0] });
const getSessionParams = (database) => ({ sessionId: listIds(database, careSessions)[0] });

function getPairParams(database) {
  const [olderPhotoId, newerPhotoId] = listIds(database, photoEntries);
  return { olderPhotoId, newerPhotoId };
}

/** For each route, the scenarios and parameters that show its controls. */
export const ROUTE_VISITS = {
  FirstRun: { scenarios: [] },
  Tabs: { scenarios: ['empty'] },
  Settings: { scenarios: ['signedIn'] },
  DeleteAll: { scenarios: ['modelsInstalled'] },

  Camera: { scenarios: ['onePhoto'] },
  ConfirmPhotos: { scenarios: ['photoDraft'] },
  CropPhoto: {
    scenarios: ['photoDraft'],
    getParams: (database) => ({ draftId: listIds(database, photoDrafts)[0] }),
  },
  PhotoDetail: { scenarios: ['pastReadings'], getParams: getPhotoParams },
  EditPhoto: { scenarios: ['onePhoto'], getParams: getPhotoParams },
  PhotoViewer: { scenarios: ['onePhoto'], getParams: getPhotoParams },
  Compare: { scenarios: ['comparison'], getParams: getPairParams },
  AdjustAlignment: { scenarios: ['comparison'], getParams: getPairParams },
  TimeLapse: { scenarios: ['comparison', 'pro'], getParams: () => ({ photoView: 'front' }) },

  LesionDetail: { scenarios: ['worseningSpot'], getParams: getLesionParams },
  LesionEditor: { scenarios: ['empty'] },
  LesionCheckIn: { scenarios: ['worseningSpot'], getParams: getLesionParams },
  CloseLesion: {
    scenarios: ['worseningSpot'],
    getParams: (database) => ({ ...getLesionParams(database), outcome: 'examined' }),
  },
  PastLesions: { scenarios: ['spots'] },

  CareHistory: { scenarios: ['careStreak'] },
  CareSessionSaved: { scenarios: ['careStreak'], getParams: getSessionParams },
  CareSessionEditor: { scenarios: ['careStreak'], getParams: getSessionParams },
  Reminders: { scenarios: ['empty'] },
  HealthSharing: { scenarios: ['healthSharingOn'] },

  Learn: { scenarios: ['empty'] },
  PackDetail: { scenarios: ['empty'], getParams: () => ({ packId: 'mouthUlcers' }) },
  UrgentHelp: { scenarios: ['empty'] },

  VisitQuestions: { scenarios: ['visitQuestions'] },
  VisitQuestionEditor: { scenarios: ['empty'] },
  CostEstimate: { scenarios: ['costEstimate'] },
  CostItemEditor: { scenarios: ['empty'] },
  InsurancePlan: { scenarios: ['empty'] },
  CurrencyPicker: { scenarios: ['empty'] },

  Reading: {
    scenarios: ['pastReadings'],
    getParams: (database) => ({
      ...getPhotoParams(database),
      readingId: listIds(database, readings)[0],
    }),
  },
  Models: { scenarios: ['modelPaused'] },

  SyncedValues: { scenarios: ['empty'] },
  Privacy: { scenarios: ['empty'] },
  Backup: { scenarios: ['backedUp'] },
  Pro: { scenarios: ['empty'] },
  VisitReport: { scenarios: ['pro', 'photos', 'visitQuestions'] },
  CareCharts: { scenarios: ['pro', 'careYear'] },
};
