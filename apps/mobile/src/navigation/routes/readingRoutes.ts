import type { ReactElement } from 'react';

import { ReadingScreen } from '../../screens/photoReadings/ReadingScreen';
import { defineRoute } from './defineRoute';

export const readingRoutes: ReactElement[] = [defineRoute('Reading', ReadingScreen)];
