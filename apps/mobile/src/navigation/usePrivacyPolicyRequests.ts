import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { useSharedState } from '../appWindow/sharedState';

/** Health Connect's permission screen links to the app's privacy policy. */
export function usePrivacyPolicyRequests(): void {
  const { privacyPolicyRequests } = useSharedState();
  const navigation = useNavigation();
  useEffect(
    () => privacyPolicyRequests.subscribe(() => navigation.navigate('Privacy')),
    [privacyPolicyRequests, navigation],
  );
}
