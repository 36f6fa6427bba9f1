import Trash from 'lucide-react-native/icons/trash';
import { useRef, useState, type ReactElement } from 'react';
import type { TextInput } from 'react-native';

import { useSharedState } from '../../appWindow/sharedState';
import { useUndoableForm } from '../../components/undo/useUndoableForm';
import { addCostItem, deleteCostItem, updateCostItem } from '../../domain/costEstimate/costEdits';
import {
  MAX_ITEM_NAME_LENGTH,
  parseAmountField,
  parseCoverageField,
  parseNameField,
} from '../../domain/costEstimate/costFields';
import { pickChangedFields } from '../../domain/undo/recordChanges';
import type { ScreenProps } from '../../routeTypes';
import { Button } from '../../ui/Button';
import { Chip } from '../../ui/Chip';
import { ChipRow } from '../../ui/ChipRow';
import { Screen } from '../../ui/Screen';
import { ScreenHeader } from '../../ui/ScreenHeader';
import { TextField } from '../../ui/TextField';
import { useCostList } from './useCostList';

const COMMON_COVERAGE_PERCENTS = [0, 50, 80, 100];

export function CostItemEditorScreen({
  navigation,
  route,
}: ScreenProps<'CostItemEditor'>): ReactElement {
  const context = useSharedState();
  const { items, plan, locale, formatter } = useCostList();
  const item = items.find(({ id }) => id === route.params?.itemId);
  const [initialItem] = useState(item);
  const [initialTexts] = useState({
    name: item?.name ?? '',
    cost: item ? formatter.formatInput(item.costMinor) : '',
    coverage: item ? String(item.coveragePct) : '',
  });
  const [texts, setTexts] = useState(initialTexts);
  const [hasAttemptedSave, setHasAttemptedSave] = useState(false);
  const { submitEdit } = useUndoableForm(
    Object.keys(pickChangedFields(initialTexts, texts)).length > 0,
  );
  const costInput = useRef<TextInput>(null);

  const name = parseNameField(texts.name);
  const cost = parseAmountField(texts.cost, plan.currency, locale);
  const coverage = parseCoverageField(texts.coverage);

  function saveItem(): void {
    setHasAttemptedSave(true);
    if (name.error !== undefined || cost.error !== undefined || coverage.error !== undefined)
      return;
    const fields = { name: name.value, costMinor: cost.value, coveragePct: coverage.value };
    // If another window deleted the item meanwhile, it is added again so that no input is lost.
    submitEdit(() =>
      item && initialItem
        ? updateCostItem(context, item.id, pickChangedFields(initialItem, fields))
        : addCostItem(context, fields),
    );
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={initialItem ? 'Edit treatment' : 'New treatment'}
          backKind="close"
          onBack={() => navigation.goBack()}
        />
      }
      footer={<Button label="Save" onPress={saveItem} />}
    >
      <TextField
        label="Treatment"
        placeholder="Crown, filling, cleaning…"
        autoFocus={!initialItem}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => costInput.current?.focus()}
        characterLimit={MAX_ITEM_NAME_LENGTH}
        value={texts.name}
        error={hasAttemptedSave ? name.error : null}
        onChangeText={(text) => setTexts({ ...texts, name: text })}
      />
      <TextField
        ref={costInput}
        label="Cost"
        inputMode="decimal"
        suffix={plan.currency}
        hint={
          cost.value === undefined
            ? 'The full price, before insurance.'
            : `${formatter.formatAmount(cost.value)} before insurance`
        }
        value={texts.cost}
        error={hasAttemptedSave ? cost.error : null}
        onChangeText={(text) => setTexts({ ...texts, cost: text })}
      />
      <TextField
        label="Insurance covers"
        inputMode="numeric"
        placeholder="0"
        suffix="%"
        value={texts.coverage}
        error={hasAttemptedSave ? coverage.error : null}
        onChangeText={(text) => setTexts({ ...texts, coverage: text })}
      />
      <ChipRow isWrapping>
        {COMMON_COVERAGE_PERCENTS.map((percent) => (
          <Chip
            key={percent}
            label={`${percent}%`}
            isSelected={coverage.value === percent}
            onPress={() => setTexts({ ...texts, coverage: String(percent) })}
          />
        ))}
      </ChipRow>
      {item && (
        <Button
          variant="danger"
          icon={Trash}
          label="Delete treatment"
          onPress={() => submitEdit(() => deleteCostItem(context, item.id))}
        />
      )}
    </Screen>
  );
}
