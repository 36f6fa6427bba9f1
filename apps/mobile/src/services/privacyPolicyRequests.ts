import type { Unsubscribe } from './subscription';

/** Health Connect opens the app to show its privacy policy. iOS makes no such request. */
export interface PrivacyPolicyRequests {
  /** Each request is delivered once, including one that launched the app before this call. */
  subscribe(listener: () => void): Unsubscribe;
}
