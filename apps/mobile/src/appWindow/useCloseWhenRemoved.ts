import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Closes a screen whose record was saved or deleted, in this window or in another. */
export function useCloseWhenRemoved(isRemoved: boolean): void {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (isRemoved && isFocused) navigation.goBack();
  }, [isRemoved, isFocused, navigation]);
}
