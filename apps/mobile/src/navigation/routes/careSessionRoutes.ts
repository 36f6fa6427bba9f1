import { CareHistoryScreen } from '../../screens/careSessions/CareHistoryScreen';
import { CareSessionEditorScreen } from '../../screens/careSessions/CareSessionEditorScreen';
import { CareSessionSavedScreen } from '../../screens/careSessions/CareSessionSavedScreen';
import { HealthSharingScreen } from '../../screens/healthSharing/HealthSharingScreen';
import { RemindersScreen } from '../../screens/reminders/RemindersScreen';
import { defineRoute, TASK_OPTIONS, type RouteElement } from './defineRoute';

export const careSessionRoutes: RouteElement[] = [
  defineRoute('CareHistory', CareHistoryScreen),
  defineRoute('CareSessionSaved', CareSessionSavedScreen, TASK_OPTIONS),
  defineRoute('CareSessionEditor', CareSessionEditorScreen),
  defineRoute('Reminders', RemindersScreen),
  defineRoute('HealthSharing', HealthSharingScreen),
];
