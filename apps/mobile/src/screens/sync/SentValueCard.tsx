import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Card } from '../../ui/Card';
import { SectionHeader } from '../../ui/SectionHeader';
import { space } from '../../ui/tokens';

type FieldValue = string | number | boolean | null;

interface SentValueCardProps {
  title: string;
  labels: Record<string, string>;
  value: Record<string, FieldValue> | null;
}

function formatFieldValue(fieldValue: FieldValue | undefined): string {
  if (fieldValue === undefined) return 'Not sent';
  if (fieldValue === null) return 'none';
  if (typeof fieldValue === 'boolean') return fieldValue ? 'on' : 'off';
  return String(fieldValue);
}

export function SentValueCard({ title, labels, value }: SentValueCardProps): ReactElement {
  return (
    <>
      <SectionHeader title={title} />
      <Card>
        {Object.entries(labels).map(([fieldName, label]) => {
          const text = formatFieldValue(value?.[fieldName]);
          return (
            <View key={fieldName} accessible aria-label={`${label}: ${text}`} style={styles.row}>
              <AppText variant="bodyStrong" style={styles.text}>
                {label}
              </AppText>
              <AppText
                variant="secondary"
                color={value ? 'accent' : 'textSecondary'}
                isTabular
                style={styles.text}
              >
                {text}
              </AppText>
            </View>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 14,
  },
  text: { maxWidth: '100%' },
});
