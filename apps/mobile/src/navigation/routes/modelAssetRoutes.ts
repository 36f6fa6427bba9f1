import { ModelsScreen } from '../../screens/modelAssets/ModelsScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const modelAssetRoutes: RouteElement[] = [defineRoute('Models', ModelsScreen)];
