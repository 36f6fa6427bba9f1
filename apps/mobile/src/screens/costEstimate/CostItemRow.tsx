import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CheckableRow } from '../../components/forms/CheckableRow';
import type { CostItem } from '../../domain/costEstimate/costRepository';
import type { AmountFormatter } from '../../domain/costEstimate/createAmountFormatter';
import { AppText } from '../../ui/AppText';
import { space } from '../../ui/tokens';

interface CostItemRowProps {
  item: CostItem;
  /** Undefined while the item is switched out. */
  shareMinor: number | undefined;
  formatter: AmountFormatter;
  onIncludedChange: (isIncluded: boolean) => void;
  onEdit: () => void;
}

export function CostItemRow({
  item,
  shareMinor,
  formatter: { formatAmount },
  onIncludedChange,
  onEdit,
}: CostItemRowProps): ReactElement {
  const color = item.isIncluded ? 'text' : 'textSecondary';
  const details = `${formatAmount(item.costMinor)} · ${item.coveragePct}%\u00a0covered`;
  const share = shareMinor === undefined ? 'Left out' : formatAmount(shareMinor);
  return (
    <CheckableRow
      checkRole="switch"
      checkLabel={`Include ${item.name}`}
      isChecked={item.isIncluded}
      onCheckedChange={onIncludedChange}
      aria-label={`${item.name}, ${details}, ${item.isIncluded ? `your share ${share}` : share}`}
      accessibilityHint="Edits this treatment"
      onPress={onEdit}
    >
      <View style={styles.columns}>
        <View style={styles.titles}>
          <AppText variant="bodyStrong" color={color}>
            {item.name}
          </AppText>
          <AppText variant="secondary" color="textSecondary">
            {details}
          </AppText>
        </View>
        <AppText
          variant={item.isIncluded ? 'bodyStrong' : 'secondary'}
          color={color}
          isTabular
          style={styles.share}
        >
          {share}
        </AppText>
      </View>
    </CheckableRow>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  titles: { flexGrow: 1, flexShrink: 1, flexBasis: '58%', gap: 1 },
  share: { flexShrink: 1 },
});
