import { useCallback, type ReactElement } from 'react';

import { useAsyncRead } from '../../appWindow/useAsyncRead';
import { useCurrentDate } from '../../appWindow/useClockValue';
import { useSharedState } from '../../appWindow/sharedState';
import { RECENT_DAY_COUNT } from '../../domain/careSessions/careRules';
import { getFirstRecentDate } from '../../domain/careSessions/listRecentCareDays';
import { Banner } from '../../ui/Banner';
import type { LabeledAction } from '../../ui/labeledAction';
import { LoadingState } from '../../ui/LoadingState';

interface SugarStatusProps {
  accessDirections: string;
  openSettingsAction: LabeledAction;
}

/** On iOS a denied read looks like an empty store, so finding nothing points to the access settings. */
export function SugarStatus({
  accessDirections,
  openSettingsAction,
}: SugarStatusProps): ReactElement {
  const { healthSharing, healthStore } = useSharedState();
  const currentDate = useCurrentDate();
  const { value, hasFailed, reload } = useAsyncRead(
    useCallback(
      () => healthSharing.readDailySugar(getFirstRecentDate(currentDate), currentDate),
      [healthSharing, currentDate],
    ),
  );

  if (hasFailed) {
    return (
      <Banner
        tone="warning"
        title="Sugar couldn’t be read"
        message={`${healthStore.displayName} didn’t answer. Your journal isn’t affected.`}
        action={{ label: 'Try again', onPress: reload }}
      />
    );
  }
  if (value === null) return <LoadingState label="Looking for sugar entries" />;
  if (value.size === 0) {
    return (
      <Banner
        title="No sugar entries found"
        message={`Nothing was found for the last ${RECENT_DAY_COUNT} days. If you log food in another app, check this app’s access. ${accessDirections}`}
        action={openSettingsAction}
      />
    );
  }
  return (
    <Banner
      message={`Sugar was found for ${value.size} of the last ${RECENT_DAY_COUNT} days. Each day’s total is in Record.`}
    />
  );
}
