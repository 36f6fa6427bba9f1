import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen whose record was saved or deleted, in this window or in another. */
export function useCloseWhenGone(isGone: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isGone && isFocused) navigation.goBack();
  }, [isGone, isFocused, navigation]);
}
