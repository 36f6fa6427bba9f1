import { CloseLesionScreen } from '../../screens/lesions/CloseLesionScreen';
import { LesionCheckInScreen } from '../../screens/lesions/LesionCheckInScreen';
import { LesionDetailScreen } from '../../screens/lesions/LesionDetailScreen';
import { LesionEditorScreen } from '../../screens/lesions/LesionEditorScreen';
import { PastLesionsScreen } from '../../screens/lesions/PastLesionsScreen';
import { defineRoute, TASK_OPTIONS, type RouteElement } from './defineRoute';

export const lesionRoutes: RouteElement[] = [
  defineRoute('LesionDetail', LesionDetailScreen),
  defineRoute('LesionEditor', LesionEditorScreen, TASK_OPTIONS),
  defineRoute('LesionCheckIn', LesionCheckInScreen, TASK_OPTIONS),
  defineRoute('CloseLesion', CloseLesionScreen, TASK_OPTIONS),
  defineRoute('PastLesions', PastLesionsScreen),
];
