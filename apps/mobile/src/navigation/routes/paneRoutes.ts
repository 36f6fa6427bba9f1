import { backupRoutes } from './backupRoutes';
import { careSessionRoutes } from './careSessionRoutes';
import type { RouteElement } from './defineRoute';
import { modelAssetRoutes } from './modelAssetRoutes';
import { packRoutes } from './packRoutes';
import { proRoutes } from './proRoutes';
import { settingsRoutes } from './settingsRoutes';
import { syncRoutes } from './syncRoutes';
import { visitPlanningRoutes } from './visitPlanningRoutes';

/** The routes that also fit a detail pane. Any other route, such as the camera, fills the window. */
export const paneRoutes: RouteElement[] = [
  ...backupRoutes,
  ...careSessionRoutes,
  ...modelAssetRoutes,
  ...packRoutes,
  ...proRoutes,
  ...settingsRoutes,
  ...syncRoutes,
  ...visitPlanningRoutes,
];
