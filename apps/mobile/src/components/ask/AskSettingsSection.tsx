import MessageCircle from 'lucide-react-native/icons/message-circle';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useDialogs } from '../../appWindow/dialogs';
import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useQuery } from '../../appWindow/useQuery';
import { useSetting } from '../../appWindow/useSetting';
import { countAskItems } from '../../domain/ask/askRepository';
import { formatCount } from '../../domain/text/formatCount';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SectionHeader } from '../../ui/SectionHeader';
import { SwitchRow } from '../../ui/SwitchRow';
import { useSystemModelAvailability } from '../inference/useSystemModelAvailability';

const UNAVAILABLE_REASONS = {
  ios: 'Ask stays hidden until Apple Intelligence is on. It needs iOS 26 and a device that supports it.',
  android: 'Ask isn’t offered on Android, because its built-in model reports usage to Google.',
};

export function AskSettingsSection(): ReactElement {
  const { ask, deviceInfo, settings } = useSharedState();
  const { confirm } = useDialogs();
  const isTurnedOn = useSetting('onDeviceAnswers');
  const isAvailable = useSystemModelAvailability();
  const itemCount = useQuery(countAskItems);

  const deleteHistory = useAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete Ask history?',
      message: 'Questions that you added to your visit list stay there.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (isConfirmed) ask.deleteHistory();
  }, 'Couldn’t delete the history');

  const row = {
    icon: MessageCircle,
    title: 'On-device answers',
    subtitle:
      isAvailable === false
        ? UNAVAILABLE_REASONS[deviceInfo.platform]
        : 'Shows the Ask tab. Your questions stay on this device.',
  };
  return (
    <>
      <SectionHeader title="Ask" />
      <Card>
        {isAvailable === false && !isTurnedOn ? (
          <ListRow {...row} />
        ) : (
          <SwitchRow
            {...row}
            isOn={isTurnedOn}
            onChange={(onDeviceAnswers) => settings.update({ onDeviceAnswers })}
          />
        )}
        {itemCount > 0 && (
          <ListRow
            icon={Trash}
            tone="danger"
            title="Delete Ask history"
            subtitle={formatCount(itemCount, 'question')}
            hasChevron={false}
            onPress={() => deleteHistory.run()}
          />
        )}
      </Card>
    </>
  );
}
