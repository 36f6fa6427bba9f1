import Calculator from 'lucide-react-native/icons/calculator';
import Plus from 'lucide-react-native/icons/plus';
import Share from 'lucide-react-native/icons/share';
import type { ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useAction } from '../../appWindow/useAction';
import { useUndoableEdits } from '../../appWindow/useUndoableEdits';
import { UndoButton } from '../../components/undo/UndoButton';
import { calculateCostEstimate } from '../../domain/costEstimate/calculateCostEstimate';
import { setCostItemIncluded } from '../../domain/costEstimate/costEdits';
import { ESTIMATE_NOTICE, formatCostEstimate } from '../../domain/costEstimate/formatCostEstimate';
import type { ScreenProps } from '../../routeTypes';
import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { Card } from '../../ui/Card';
import { EmptyState } from '../../ui/EmptyState';
import { ListRow } from '../../ui/ListRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { SectionHeader } from '../../ui/SectionHeader';
import { CostItemRow } from './CostItemRow';
import { EstimateCard } from './EstimateCard';
import { useCostList } from './useCostList';

export function CostEstimateScreen({ navigation }: ScreenProps<'CostEstimate'>): ReactElement {
  const context = useSharedState();
  const { applyEdit } = useUndoableEdits();
  const { items, plan, formatter } = useCostList();
  const estimate = calculateCostEstimate(items, plan);
  const shareList = useAction(
    () => context.shareSheet.shareText(formatCostEstimate({ items, plan }, formatter)),
    'Couldn’t share',
  );

  const editLimits = (): void => navigation.navigate('InsurancePlan');
  const formatLimit = (amountMinor: number | null): string =>
    amountMinor === null ? 'Not entered' : formatter.formatAmount(amountMinor);

  return (
    <Screen
      header={
        <ScreenHeader
          title="What-if cost"
          onBack={() => navigation.goBack()}
          trailing={<UndoButton scope="costEstimate" />}
        />
      }
      footer={
        <Button
          icon={Plus}
          label="Add treatment"
          onPress={() => navigation.navigate('CostItemEditor')}
        />
      }
    >
      {items.length === 0 ? (
        <EmptyState
          icon={Calculator}
          title="What would it cost?"
          message="Add each treatment from your dentist’s plan, then switch them in and out to see what you’d pay."
        />
      ) : (
        <>
          <EstimateCard
            estimate={estimate}
            limits={plan}
            formatter={formatter}
            onEditLimits={editLimits}
          />
          <SectionHeader title="Treatments" value="Your share" />
          <Card>
            {items.map((item) => (
              <CostItemRow
                key={item.id}
                item={item}
                shareMinor={estimate.shareMinorByItemId.get(item.id)}
                formatter={formatter}
                onIncludedChange={(isIncluded) =>
                  applyEdit(() => setCostItemIncluded(context, item.id, isIncluded))
                }
                onEdit={() => navigation.navigate('CostItemEditor', { itemId: item.id })}
              />
            ))}
          </Card>
        </>
      )}
      <SectionHeader title="Your plan" value="Optional" />
      <Card>
        <ListRow
          title="Deductible left"
          value={formatLimit(plan.deductibleLeftMinor)}
          onPress={editLimits}
        />
        <ListRow
          title="Yearly benefit left"
          value={formatLimit(plan.benefitLeftMinor)}
          onPress={editLimits}
        />
        <ListRow
          title="Currency"
          value={plan.currency}
          onPress={() => navigation.navigate('CurrencyPicker')}
        />
      </Card>
      {items.length > 0 && (
        <Button variant="secondary" icon={Share} label="Share as text" onPress={shareList.run} />
      )}
      <AppText variant="caption" color="textSecondary" align="center">
        {ESTIMATE_NOTICE}
      </AppText>
    </Screen>
  );
}
