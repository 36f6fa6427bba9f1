import Flame from 'lucide-react-native/icons/flame';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import type { ReactElement } from 'react';

import { useClockValue } from '../../appWindow/useClockValue';
import { useQuery } from '../../appWindow/useQuery';
import { useSetting } from '../../appWindow/useSetting';
import { useSharedState } from '../../appWindow/sharedState';
import { useCareDate } from '../../components/careSessions/useCareDate';
import { getStreaks } from '../../domain/careSessions/getStreaks';
import { formatCount } from '../../domain/text/formatCount';
import { Chip } from '../../ui/Chip';
import { IconButton } from '../../ui/IconButton';
import { TabHeader } from '../../ui/TabHeader';

export function DoHeader({ onOpenHistory }: { onOpenHistory: () => void }): ReactElement {
  const { settings } = useSharedState();
  const isCueSoundOn = useSetting('isCueSoundOn');
  const { currentDayCount } = useQuery(getStreaks, useCareDate());
  const streakText = formatCount(currentDayCount, 'day');

  return (
    <TabHeader
      title="Do"
      eyebrow={useClockValue(getSessionName)}
      trailing={
        <>
          {currentDayCount > 0 && (
            <Chip
              icon={Flame}
              label={streakText}
              aria-label={`Streak: ${streakText}`}
              isSelected
              onPress={onOpenHistory}
            />
          )}
          <IconButton
            icon={isCueSoundOn ? Volume2 : VolumeX}
            label={isCueSoundOn ? 'Mute cues' : 'Unmute cues'}
            onPress={() => settings.update({ isCueSoundOn: !isCueSoundOn })}
          />
        </>
      }
    />
  );
}

function getSessionName(time: Date): string {
  const hour = time.getHours();
  if (hour < 4 || hour >= 17) return 'Evening session';
  return hour < 12 ? 'Morning session' : 'Afternoon session';
}
