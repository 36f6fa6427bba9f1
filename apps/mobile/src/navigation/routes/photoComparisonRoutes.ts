import { AdjustAlignmentScreen } from '../../screens/photoComparison/AdjustAlignmentScreen';
import { CompareScreen } from '../../screens/photoComparison/CompareScreen';
import { TimeLapseScreen } from '../../screens/photoComparison/TimeLapseScreen';
import { defineRoute, EDGE_SWIPE_OPTIONS, TASK_OPTIONS, type RouteElement } from './defineRoute';

export const photoComparisonRoutes: RouteElement[] = [
  defineRoute('Compare', CompareScreen, EDGE_SWIPE_OPTIONS),
  defineRoute('AdjustAlignment', AdjustAlignmentScreen, TASK_OPTIONS),
  defineRoute('TimeLapse', TimeLapseScreen, EDGE_SWIPE_OPTIONS),
];
