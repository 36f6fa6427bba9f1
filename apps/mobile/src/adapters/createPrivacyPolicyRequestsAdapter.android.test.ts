import { createPrivacyPolicyRequestsAdapter } from './createPrivacyPolicyRequestsAdapter';

const mockModule = { consumePrivacyPolicyRequest: jest.fn(), addListener: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

beforeEach(() => jest.resetAllMocks());

test('a request that launched the app reaches a later subscriber', () => {
  mockModule.consumePrivacyPolicyRequest.mockReturnValueOnce(true);
  const listener = jest.fn();

  createPrivacyPolicyRequestsAdapter().subscribe(listener);

  expect(listener).toHaveBeenCalledTimes(1);
});

test('a request while the app runs reaches the subscriber once', () => {
  const listener = jest.fn();
  createPrivacyPolicyRequestsAdapter().subscribe(listener);
  const [, emitEvent] = mockModule.addListener.mock.calls[0];

  mockModule.consumePrivacyPolicyRequest.mockReturnValueOnce(true);
  emitEvent();

  expect(listener).toHaveBeenCalledTimes(1);
});
