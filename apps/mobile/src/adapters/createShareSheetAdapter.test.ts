import { Platform, Share } from 'react-native';

import { createShareSheetAdapter } from './createShareSheetAdapter';

const mockModule = { shareTextInKeyWindow: jest.fn() };
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));
jest.mock('expo-sharing', () => ({}));

async function shareText({ isPad }) {
  jest.spyOn(Platform, 'isPad', 'get').mockReturnValue(isPad);
  jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await createShareSheetAdapter().shareText('My questions');
}

afterEach(() => jest.clearAllMocks());

test('an iPad shares text in the focused window', async () => {
  await shareText({ isPad: true });

  expect(mockModule.shareTextInKeyWindow).toHaveBeenCalledWith('My questions');
  expect(Share.share).not.toHaveBeenCalled();
});

test("a phone shares text with React Native's sheet", async () => {
  await shareText({ isPad: false });

  expect(Share.share).toHaveBeenCalledWith({ message: 'My questions' });
});
