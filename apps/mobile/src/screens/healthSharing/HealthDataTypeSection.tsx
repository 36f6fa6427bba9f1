import Candy from 'lucide-react-native/icons/candy';
import Timer from 'lucide-react-native/icons/timer';
import { useCallback, type ReactElement } from 'react';

import { useAction } from '../../appWindow/useAction';
import { useAsyncRead } from '../../appWindow/useAsyncRead';
import { useSetting } from '../../appWindow/useSetting';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { SETTING_BY_DATA_TYPE } from '../../domain/healthSharing/healthSharingController';
import type { HealthDataType } from '../../services/healthStore';
import { Banner } from '../../ui/Banner';
import { Card } from '../../ui/Card';
import { ListRow } from '../../ui/ListRow';
import { SwitchRow } from '../../ui/SwitchRow';
import { SugarStatus } from './SugarStatus';

const DATA_TYPE_ROWS = {
  toothbrushing: {
    icon: Timer,
    title: 'Brushing',
    subtitle: 'Adds each time you brush',
  },
  dietarySugar: {
    icon: Candy,
    title: 'Dietary sugar',
    subtitle: 'Shows your daily total in Record',
  },
};

const ACCESS_DIRECTIONS = {
  ios: 'In Health, tap your picture, then Apps.',
  android: 'In Health Connect, tap App permissions.',
};

export function HealthDataTypeSection({ dataType }: { dataType: HealthDataType }): ReactElement {
  const { deviceInfo, healthSharing, healthStore } = useSharedState();
  const isOn = useSetting(SETTING_BY_DATA_TYPE[dataType]);
  const problem = useSnapshot(healthSharing, (problems) => problems[dataType]);
  // Access can be withdrawn in the system's settings while the toggle is on.
  useAsyncRead(useCallback(() => healthSharing.verifyAccess(dataType), [healthSharing, dataType]));

  const storeName = healthStore.displayName;
  const setSharing = useAction(async (shouldShare: boolean) => {
    if (shouldShare) await healthSharing.turnSharingOn(dataType);
    else healthSharing.turnSharingOff(dataType);
  }, 'Sharing wasn’t changed');
  const openSettings = useAction(
    () => healthStore.openAccessSettings(),
    `${storeName} didn’t open`,
  );

  const row = DATA_TYPE_ROWS[dataType];
  const openSettingsAction = { label: `Open ${storeName}`, onPress: openSettings.run };
  const accessDirections = ACCESS_DIRECTIONS[deviceInfo.platform];

  if (!healthStore.supportedDataTypes.includes(dataType)) {
    return (
      <Card>
        <ListRow {...row} subtitle={`Unavailable. ${storeName} doesn’t support it.`} />
      </Card>
    );
  }

  return (
    <>
      <Card>
        <SwitchRow
          {...row}
          isOn={isOn}
          isDisabled={setSharing.isRunning}
          onChange={setSharing.run}
        />
      </Card>
      {problem === 'denied' && (
        <Banner
          tone="warning"
          title="Access wasn’t allowed"
          message={`${row.title} is off until you allow it. ${accessDirections} Then turn it on here.`}
          action={openSettingsAction}
        />
      )}
      {problem === 'notRequested' && (
        <Banner
          tone="warning"
          message={`${row.title} is off because this device hasn’t given access yet. Turn it on to be asked.`}
        />
      )}
      {problem === 'unavailable' && (
        <Banner
          tone="warning"
          title={`${storeName} isn’t available`}
          message="It’s missing from this device or needs an update. Everything else works without it."
        />
      )}
      {isOn && dataType === 'dietarySugar' && (
        <SugarStatus accessDirections={accessDirections} openSettingsAction={openSettingsAction} />
      )}
    </>
  );
}
