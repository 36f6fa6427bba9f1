import type { PrivacyPolicyRequests } from '../../src/services/privacyPolicyRequests';
import { createEmitter } from '../../src/services/subscription';

export interface FakePrivacyPolicyRequests extends PrivacyPolicyRequests {
  requestPrivacyPolicy(): void;
}

export function createFakePrivacyPolicyRequests(): FakePrivacyPolicyRequests {
  const requests = createEmitter();
  return { subscribe: requests.subscribe, requestPrivacyPolicy: requests.emit };
}
