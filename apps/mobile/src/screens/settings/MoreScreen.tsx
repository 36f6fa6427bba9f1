import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { ModelsRow } from '../../components/modelAssets/ModelsRow';
import { UrgentHelpRow } from '../../components/urgentCare/UrgentHelpRow';
import { VisitQuestionsRow } from '../../components/visitQuestions/VisitQuestionsRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TabHeader } from '../../ui/TabHeader';
import { NewWindowRow } from './NewWindowRow';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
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
        <ListRow icon={Calculator} title="What-if cost" onPress={() => navigate('CostEstimate')} />
      </Card>
      <SectionHeader title="On this phone" />
      <Card>
        <ModelsRow />
        <ListRow
          icon={HeartPulse}
          title="Health sharing"
          onPress={() => navigate('HealthSharing')}
        />
        <ListRow icon={Settings} title="Settings" onPress={() => navigate('Settings')} />
        {windowManager.canOpenWindows() && <NewWindowRow />}
      </Card>
    </Screen>
  );
}
