import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import type { CareStep, CareSteps } from '../../domain/careSessions/careRules';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';
import { Toggle } from '../../ui/Toggle';

interface CareStepsCardProps {
  steps: CareSteps;
  onToggleStep: (step: CareStep) => void;
  /** Shows the rinse's "Optional" switch. Without it, a rinse that is not included has no row. */
  onRinseIncludedChange?: (isIncluded: boolean) => void;
}

export function CareStepsCard({
  steps,
  onToggleStep,
  onRinseIncludedChange,
}: CareStepsCardProps): ReactElement {
  const { haptics } = useSharedState();
  const isRinseIncluded = steps.rinsed !== null;

  function toggleStep(step: CareStep): void {
    haptics.playHaptic('selection');
    onToggleStep(step);
  }

  return (
    <Card>
      <CheckRow title="Brush" isChecked={steps.brushed} onChange={() => toggleStep('brushed')} />
      <CheckRow
        title="Between teeth"
        isChecked={steps.interdental}
        onChange={() => toggleStep('interdental')}
      />
      {(isRinseIncluded || onRinseIncludedChange) && (
        <CheckRow
          title="Rinse"
          isChecked={steps.rinsed === true}
          isDisabled={!isRinseIncluded}
          onChange={() => toggleStep('rinsed')}
          accessory={
            onRinseIncludedChange && (
              <Toggle
                label="Optional rinse"
                caption="Optional"
                isOn={isRinseIncluded}
                onChange={onRinseIncludedChange}
              />
            )
          }
        />
      )}
    </Card>
  );
}
