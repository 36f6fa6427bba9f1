import { useNavigation } from '@react-navigation/native';
import Calculator from 'lucide-react-native/icons/calculator';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Settings from 'lucide-react-native/icons/settings';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactElement } from 'react';

import { ModelsRow } from '../../components/modelAssets/ModelsRow';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { SectionHeader } from '../../ui/SectionHeader';
import { TabHeader } from '../../ui/TabHeader';

export function MoreScreen(): ReactElement {
  const { navigate } = useNavigation();
  return (
    <Screen>
      <TabHeader title="More" />
      <SectionHeader title="Seeing a dentist" />
      <Card>
        <ListRow
          icon={ListChecks}
          title="Visit questions"
          onPress={() => navigate('VisitQuestions')}
        />
        <ListRow
          icon={Siren}
          title="When to get urgent help"
          onPress={() => navigate('UrgentHelp')}
        />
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
      </Card>
    </Screen>
  );
}
