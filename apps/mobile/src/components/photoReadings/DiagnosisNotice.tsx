import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DIAGNOSIS_NOTICE } from '../../domain/photoReadings/readingText';
import { AppText } from '../../ui/AppText';
import { Icon } from '../../ui/Icon';
import { space } from '../../ui/tokens';

/** Goes on a `warningContainer` background. */
export function DiagnosisNotice(): ReactElement {
  return (
    <View style={styles.notice}>
      <Icon icon={ShieldAlert} color="warning" />
      <AppText variant="label" color="warning" maxFontSizeMultiplier={1.5} style={styles.text}>
        {DIAGNOSIS_NOTICE}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  text: { flex: 1 },
});
