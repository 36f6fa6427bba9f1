import { ReadingScreen } from '../../screens/photoReadings/ReadingScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const readingRoutes: RouteElement[] = [defineRoute('Reading', ReadingScreen)];
