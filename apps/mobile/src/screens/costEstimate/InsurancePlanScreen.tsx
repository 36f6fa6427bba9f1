import { useState, type ReactElement } from 'react';

import { useSharedState } from '../../appWindow/sharedState';
import { useUndoableForm } from '../../components/undo/useUndoableForm';
import { setInsuranceLimits } from '../../domain/costEstimate/costEdits';
import { parseOptionalAmountField } from '../../domain/costEstimate/costFields';
import { pickChangedFields } from '../../domain/undo/recordChanges';
import type { ScreenProps } from '../../routeTypes';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextField } from '../../ui/TextField';
import { useCostList } from './useCostList';

export function InsurancePlanScreen({ navigation }: ScreenProps<'InsurancePlan'>): ReactElement {
  const context = useSharedState();
  const { plan, locale, formatter } = useCostList();
  const [initialPlan] = useState(plan);
  const formatLimit = (amountMinor: number | null): string =>
    amountMinor === null ? '' : formatter.formatInput(amountMinor);
  const [initialTexts] = useState({
    deductible: formatLimit(plan.deductibleLeftMinor),
    benefit: formatLimit(plan.benefitLeftMinor),
  });
  const [texts, setTexts] = useState(initialTexts);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { submitEdit } = useUndoableForm(
    Object.keys(pickChangedFields(initialTexts, texts)).length > 0,
  );

  const deductible = parseOptionalAmountField(texts.deductible, plan.currency, locale);
  const benefit = parseOptionalAmountField(texts.benefit, plan.currency, locale);

  function saveLimits(): void {
    setHasAttemptedSave(true);
    if (deductible.error !== undefined || benefit.error !== undefined) return;
    const limits = { deductibleLeftMinor: deductible.value, benefitLeftMinor: benefit.value };
    submitEdit(() => setInsuranceLimits(context, pickChangedFields(initialPlan, limits)));
  }

  return (
    <Screen
      header={
        <ScreenHeader title="Your plan" backKind="close" onBack={() => navigation.goBack()} />
      }
      footer={<Button label="Save" onPress={saveLimits} />}
    >
      <TextField
        label="Deductible left"
        hint="What you still pay this year before insurance starts."
        placeholder="None"
        inputMode="decimal"
        suffix={plan.currency}
        value={texts.deductible}
        error={hasAttemptedSave ? deductible.error : null}
        onChangeText={(text) => setTexts({ ...texts, deductible: text })}
      />
      <TextField
        label="Yearly benefit left"
        hint="The most your insurance will still pay this year."
        placeholder="No limit"
        inputMode="decimal"
        suffix={plan.currency}
        value={texts.benefit}
        error={hasAttemptedSave ? benefit.error : null}
        onChangeText={(text) => setTexts({ ...texts, benefit: text })}
      />
      <Banner message="Your insurer can tell you both figures. The estimate takes the deductible from your best-covered treatment first. Your plan may differ." />
    </Screen>
  );
}
