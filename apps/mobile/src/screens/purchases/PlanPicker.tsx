import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ProPlan } from '../../domain/purchases/proPlans';
import { Card } from '../../ui/Card';
import { CheckRow } from '../../ui/CheckRow';

interface PlanPickerProps {
  plans: ProPlan[];
  selectedProductId: string;
  isDisabled: boolean;
  onSelect: (productId: string) => void;
}

export function PlanPicker({
  plans,
  selectedProductId,
  isDisabled,
  onSelect,
}: PlanPickerProps): ReactElement {
  return (
    <View role="radiogroup" aria-label="Plan">
      <Card>
        {plans.map(({ productId, name, priceText, savingsPct }) => (
          <CheckRow
            key={productId}
            role="radio"
            title={savingsPct ? `${name} · save ${savingsPct}%` : name}
            value={priceText}
            isChecked={productId === selectedProductId}
            isDisabled={isDisabled}
            onChange={() => onSelect(productId)}
          />
        ))}
      </Card>
    </View>
  );
}
