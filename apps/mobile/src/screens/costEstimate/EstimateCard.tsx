import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import type {
  CostEstimate,
  InsuranceLimits,
} from '../../domain/costEstimate/calculateCostEstimate';
import type { AmountFormatter } from '../../domain/costEstimate/createAmountFormatter';
import { listBreakdownLines } from '../../domain/costEstimate/formatCostEstimate';
import { useChangeAnnouncement } from '../../ui/announcements';
import { AppPressable } from '../../ui/AppPressable';
import { AppText } from '../../ui/AppText';
import { Card, Divider } from '../../ui/Card';
import { createStyles } from '../../ui/theme';
import { layout, radius, space } from '../../ui/tokens';

/** Wide enough for a digit in the display size with enlarged text. */
const DISPLAY_WIDTH_PER_CHARACTER = 34.5;

interface EstimateCardProps {
  estimate: CostEstimate;
  limits: InsuranceLimits;
  formatter: AmountFormatter;
  onEditLimits: () => void;
}

export function EstimateCard({
  estimate,
  limits,
  formatter: { formatAmount },
  onEditLimits,
}: EstimateCardProps): ReactElement {
  const styles = useStyles();
  const { totalMinor, outOfPocketMinor, insurerMinor } = estimate;
  const outOfPocket = formatAmount(outOfPocketMinor);
  // Measured, because a detail pane is narrower than its window.
  const [amountWidth, setAmountWidth] = useState(Infinity);
  const fitsDisplaySize = amountWidth > outOfPocket.length * DISPLAY_WIDTH_PER_CHARACTER;
  const breakdownLines = listBreakdownLines(estimate, limits);
  const summary = `Estimated out-of-pocket: ${outOfPocket}`;
  useChangeAnnouncement(summary);

  return (
    <Card isPadded style={styles.card}>
      <View
        accessible
        aria-label={summary}
        onLayout={(event) => setAmountWidth(event.nativeEvent.layout.width)}
      >
        <AppText variant="secondary" color="textSecondary">
          Estimated out-of-pocket
        </AppText>
        <AppText variant={fitsDisplaySize ? 'display' : 'title'} maxFontSizeMultiplier={1.3}>
          {outOfPocket}
        </AppText>
      </View>
      <View aria-hidden style={styles.splitBar}>
        {outOfPocketMinor > 0 && (
          <View
            style={[
              styles.segment,
              styles.userSegment,
              { flexGrow: outOfPocketMinor / totalMinor },
            ]}
          />
        )}
        {(insurerMinor > 0 || totalMinor === 0) && (
          <View
            style={[styles.segment, { flexGrow: totalMinor > 0 ? insurerMinor / totalMinor : 1 }]}
          />
        )}
      </View>
      <View style={styles.line}>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.lineText}
        >{`Total ${formatAmount(totalMinor)}`}</AppText>
        <AppText
          variant="secondary"
          color="textSecondary"
          style={styles.lineText}
        >{`Insurance pays ${formatAmount(insurerMinor)}`}</AppText>
      </View>
      {breakdownLines.length > 0 && <Divider />}
      {breakdownLines.map(({ label, amountMinor }) => (
        <View key={label} accessible style={styles.line}>
          <AppText variant="secondary" style={styles.lineText}>
            {label}
          </AppText>
          <AppText variant="label" isTabular style={styles.lineText}>
            {formatAmount(amountMinor)}
          </AppText>
        </View>
      ))}
      {limits.benefitLeftMinor === null && (
        <AppPressable onPress={onEditLimits} style={styles.limitLink}>
          <AppText variant="label" color="accent">
            Assumes no yearly limit. Add yours
          </AppText>
        </AppPressable>
      )}
    </Card>
  );
}

const useStyles = createStyles((colors) => ({
  card: { padding: space.xl, gap: 10 },
  splitBar: { flexDirection: 'row', gap: 3 },
  segment: {
    minWidth: 12,
    height: 12,
    borderRadius: radius.pill,
    backgroundColor: colors.accentContainer,
  },
  userSegment: { backgroundColor: colors.accent },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  lineText: { flexShrink: 1 },
  limitLink: {
    paddingVertical: space.sm,
    minHeight: layout.minTargetSize,
    justifyContent: 'center',
    marginVertical: -space.md,
  },
}));
