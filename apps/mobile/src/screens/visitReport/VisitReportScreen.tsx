import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { ProFeaturePreview } from '../../components/purchases/ProFeaturePreview';
import { ReportIllustration } from '../../components/visitReport/ReportIllustration';
import type { ScreenProps } from '../../routeTypes';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ReportBuilder } from './ReportBuilder';

export function VisitReportScreen({ navigation }: ScreenProps<'VisitReport'>): ReactElement {
  const isProActive = useSetting('proActive');
  const header = <ScreenHeader title="Visit report" onBack={navigation.goBack} />;

  if (isProActive) return <ReportBuilder header={header} />;
  return (
    <Screen header={header}>
      <ProFeaturePreview
        title="Bring the whole story"
        message="One PDF with your watched spots, dated photos, daily care, and your questions with room for answers."
        illustration={<ReportIllustration />}
      />
    </Screen>
  );
}
