import { Platform } from 'react-native';

import { getAndroidModule } from '../../modules/journal-platform';
import type { PrivacyPolicyRequests } from '../services/privacyPolicyRequests';

export function createPrivacyPolicyRequestsAdapter(): PrivacyPolicyRequests {
  return {
    subscribe(listener) {
      if (Platform.OS !== 'android') return () => undefined;

      const nativeModule = getAndroidModule();
      const deliverRequest = (): void => {
        if (nativeModule.consumePrivacyPolicyRequest()) listener();
      };
      const subscription = nativeModule.addListener('onPrivacyPolicyRequest', deliverRequest);
      deliverRequest();
      return () => subscription.remove();
    },
  };
}
