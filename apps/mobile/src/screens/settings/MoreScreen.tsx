import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { BackupRow } from '../../components/backup/BackupRow';
import { ModelsRow } from '../../components/modelAssets/ModelsRow';
import { ProRow } from '../../components/purchases/ProRow';
import { RouteRow } from '../../components/splitView/RouteRow';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import { VisitQuestionsRow } from '../../components/visitQuestions/VisitQuestionsRow';
import { Card } from '../../ui/Card';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TabHeader } from '../../ui/TabHeader';
import { NewWindowRow } from './NewWindowRow';

export function MoreScreen(): ReactElement {
  const { windowManager } = useSharedState();
  return (
    <Screen>
      <TabHeader title="More" />
      <SectionHeader title="Seeing a dentist" />
      <Card>
        <VisitQuestionsRow />
        <UrgentHelpRow />
      </Card>
      <SectionHeader title="Planning" />
      <Card>
        <RouteRow icon={Calculator} title="What-if cost" target={{ name: 'CostEstimate' }} />
      </Card>
      <SectionHeader title="On this device" />
      <Card>
        <ModelsRow />
        <RouteRow icon={HeartPulse} title="Health sharing" target={{ name: 'HealthSharing' }} />
        <BackupRow />
        <RouteRow icon={Settings} title="Settings" target={{ name: 'Settings' }} />
        {windowManager.canOpenWindows() && <NewWindowRow />}
      </Card>
      <Card>
        <ProRow />
      </Card>
    </Screen>
  );
}
