import Archive from 'lucide-react-native/icons/archive';
import Cpu from 'lucide-react-native/icons/cpu';
import FileOutput from 'lucide-react-native/icons/file-output';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Star from 'lucide-react-native/icons/star';
import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { TypedDeleteConfirmation } from '../../components/dataDeletion/TypedDeleteConfirmation';
import type { ScreenProps } from '../../routeTypes';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { ScreenIntro } from '../../ui/ScreenIntro';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';

export function DeleteAllScreen({ navigation }: ScreenProps<'DeleteAll'>): ReactElement {
  const { dataDeletion } = useSharedState();
  const [shouldRemoveModels, setShouldRemoveModels] = useState(false);
  const deleteAll = useAction(
    () => dataDeletion.startDeletion({ shouldRemoveModels }),
    'Nothing was deleted',
  );

  return (
    <Screen header={<ScreenHeader title="Delete All" onBack={navigation.goBack} />}>
      <ScreenIntro
        title="Erase your journal"
        message="This erases your photos, notes, spots, care history, readings, questions, costs, reminders, settings and sign-in from this device, and what sync stored. This can’t be undone."
      />
      <Card>
        <ListRow
          icon={Archive}
          title="Save a backup first"
          onPress={() => navigation.navigate('Backup')}
        />
        <SwitchRow
          icon={Cpu}
          title="Also remove downloaded models"
          subtitle="They hold nothing about you"
          isOn={shouldRemoveModels}
          onChange={setShouldRemoveModels}
        />
      </Card>
      <SectionHeader title="What stays" />
      <Card>
        <ListRow icon={HeartPulse} title="Entries in your health app" />
        <ListRow icon={Star} title="Your Pro subscription" />
        <ListRow icon={FileOutput} title="Files that you saved or shared" />
        <ListRow icon={Smartphone} title="Existing backups of this device" />
      </Card>
      <TypedDeleteConfirmation onConfirm={deleteAll.run} isDeleting={deleteAll.isRunning} />
    </Screen>
  );
}
