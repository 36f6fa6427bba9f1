import type { ReactElement } from 'react';

import { AdjustAlignmentScreen } from '../../screens/photoComparison/AdjustAlignmentScreen';
import { CompareScreen } from '../../screens/photoComparison/CompareScreen';
import { TimeLapseScreen } from '../../screens/photoComparison/TimeLapseScreen';
import { defineRoute, TASK_OPTIONS } from './defineRoute';

/** Swiping back from anywhere but the edge would compete with the sliders. */
const SLIDER_SCREEN_OPTIONS = { fullScreenGestureEnabled: false };

export const photoComparisonRoutes: ReactElement[] = [
  defineRoute('Compare', CompareScreen, SLIDER_SCREEN_OPTIONS),
  defineRoute('AdjustAlignment', AdjustAlignmentScreen, TASK_OPTIONS),
  defineRoute('TimeLapse', TimeLapseScreen, SLIDER_SCREEN_OPTIONS),
];
