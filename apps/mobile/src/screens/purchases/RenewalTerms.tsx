import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../ui/AppText';
import { Button } from '../../ui/Button';
import { space } from '../../ui/tokens';
import { useStorefront } from './useStorefront';

export function RenewalTerms(): ReactElement {
  const { navigate } = useNavigation();
  const { storeName, openTerms } = useStorefront();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        Pro is billed through {storeName} and renews automatically unless you cancel there at least
        24 hours before the period ends. If Pro ends, everything in your journal stays.
      </AppText>
      <View style={styles.links}>
        <Button variant="text" isCompact label="Privacy" onPress={() => navigate('Privacy')} />
        <Button variant="text" isCompact label="Terms of use" onPress={openTerms} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: space.xxl },
});
