import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the component is mounted, Android's back button calls `onPress` and nothing else. */
export function useAndroidBackPress(onPress: () => void): void {
  const handleBackPress = useEffectEvent(() => {
    onPress();
    return true;
  });

  // Subscribes once, because Android calls the latest subscriber first: the topmost layer.
  useEffect(() => {
    if (Platform.OS !== 'android') return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, []);
}
