import type { ReactElement } from 'react';

import { CareChartsScreen } from '../../screens/careCharts/CareChartsScreen';
import { ProScreen } from '../../screens/purchases/ProScreen';
import { VisitReportScreen } from '../../screens/visitReport/VisitReportScreen';
import { defineRoute } from './defineRoute';

export const proRoutes: ReactElement[] = [
  defineRoute('Pro', ProScreen),
  defineRoute('VisitReport', VisitReportScreen),
  defineRoute('CareCharts', CareChartsScreen),
];
