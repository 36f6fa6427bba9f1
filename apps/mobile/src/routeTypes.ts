import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PackId } from './content/pack';
import type { LesionKind, LesionOutcome } from './domain/lesions/lesion';
import type { ImportFailure } from './domain/photos/importPhotos';
import type { PhotoView } from './domain/photos/photo';
import type { TabName } from './domain/settings/settings';

export type TabParamList = Record<TabName, undefined>;

export type RootStackParamList = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  Settings: undefined;
  DeleteAll: undefined;

  Camera:
    | { photoView?: PhotoView; isSet?: boolean; retakeDraftId?: string; lesionId?: string }
    | undefined;
  ConfirmPhotos: { importFailures?: ImportFailure[] } | undefined;
  CropPhoto: { draftId: string };
  PhotoDetail: { photoId: string };
  EditPhoto: { photoId: string };
  PhotoViewer: { photoId: string };
  Compare: { olderPhotoId: string; newerPhotoId: string; isWatchedSpot?: boolean };
  AdjustAlignment: { olderPhotoId: string; newerPhotoId: string; isWatchedSpot?: boolean };
  TimeLapse: { photoView: PhotoView };

  LesionDetail: { lesionId: string; shouldAddPhoto?: boolean };
  LesionEditor: { lesionId?: string; kind?: LesionKind; firstNoticedDate?: string } | undefined;
  LesionCheckIn: { lesionId: string };
  CloseLesion: { lesionId: string; outcome: LesionOutcome };
  PastLesions: undefined;

  CareHistory: undefined;
  CareSessionSaved: { sessionId: string };
  CareSessionEditor: { sessionId: string } | { localDate: string };
  Reminders: undefined;
  HealthSharing: undefined;

  Learn: undefined;
  PackDetail: { packId: PackId };
  UrgentHelp: undefined;

  VisitQuestions: undefined;
  VisitQuestionEditor:
    { questionId?: string; initialText?: string; sourceReadingId?: string } | undefined;
  CostEstimate: undefined;
  CostItemEditor: { itemId?: string } | undefined;
  InsurancePlan: undefined;
  CurrencyPicker: undefined;

  Reading: { photoId: string; readingId?: string };
  Models: undefined;

  SyncedValues: undefined;
  Privacy: undefined;
  Backup: undefined;

  Pro: undefined;
  VisitReport: undefined;
  CareCharts: undefined;
};

export type ScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

// Types `useNavigation()` everywhere. React Navigation reads this global namespace.
declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
