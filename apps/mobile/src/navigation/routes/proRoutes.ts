import { CareChartsScreen } from '../../screens/careCharts/CareChartsScreen';
import { ProScreen } from '../../screens/purchases/ProScreen';
import { VisitReportScreen } from '../../screens/visitReport/VisitReportScreen';
import { defineRoute, type RouteElement } from './defineRoute';

export const proRoutes: RouteElement[] = [
  defineRoute('Pro', ProScreen),
  defineRoute('VisitReport', VisitReportScreen),
  defineRoute('CareCharts', CareChartsScreen),
];
