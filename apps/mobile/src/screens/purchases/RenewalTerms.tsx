import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { space } from '../../ui/tokens';
import { useStorefront } from './useStorefront';

/** `children` are further text buttons, placed before the privacy and terms links. */
export function RenewalTerms({ children }: { children?: ReactNode }): ReactElement {
  const { navigate } = useNavigation();
  const { storeName, openTerms } = useStorefront();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        Plans renew automatically unless canceled in {storeName} at least 24 hours before. If Pro
        ends, your journal stays.
      </AppText>
      <View style={styles.links}>
        {children}
        <Button variant="text" isCompact label="Privacy" onPress={() => navigate('Privacy')} />
        <Button variant="text" isCompact label="Terms of use" onPress={openTerms} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xxl },
});
