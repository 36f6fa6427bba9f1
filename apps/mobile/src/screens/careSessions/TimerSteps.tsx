import type { ReactElement } from 'react';

import { useSetting } from '../../appWindow/useSetting';
import { useSharedState } from '../../appWindow/sharedState';
import { useSnapshot } from '../../appWindow/useSnapshot';
import { AppText } from '../../ui/AppText';
import { CareStepsCard } from './CareStepsCard';

export function TimerSteps(): ReactElement {
  const { careTimer, settings } = useSharedState();
  const steps = useSnapshot(careTimer, (snapshot) => snapshot.steps);
  const isRinseIncluded = useSetting('isRinseIncluded');

  return (
    <>
      <CareStepsCard
        steps={{ ...steps, rinsed: isRinseIncluded ? steps.rinsed : null }}
        onToggleStep={(step) => careTimer.toggleStep(step)}
        onRinseIncludedChange={(isIncluded) => settings.update({ isRinseIncluded: isIncluded })}
      />
      {isRinseIncluded && (
        <AppText variant="caption" color="textSecondary" align="center">
          Just spit. Keep mouthwash for another time of day.
        </AppText>
      )}
    </>
  );
}
