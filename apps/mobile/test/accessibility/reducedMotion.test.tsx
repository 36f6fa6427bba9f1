import { screen } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getButton } from '../buttons';
import { renderApp } from '../renderApp';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** The transition of the topmost screen of the native stack. */
function getTransition() {
  const nativeScreens = screen.UNSAFE_root.findAll(({ type }) => type === 'RNSScreen');
  return nativeScreens.at(-1).props.stackAnimation;
}

test.each([
  [false, 'slide_from_bottom'],
  [true, 'fade'],
])('with Reduce Motion %s, an editor opens with %s', async (isReduced, expectedTransition) => {
  jest.mocked(useReducedMotion).mockReturnValue(isReduced);
  const { user } = await renderApp({ initialTab: 'More' });
  await user.press(getButton(/^Visit questions/));

  await user.press(getButton('Add question'));

  expect(getTransition()).toBe(expectedTransition);
});

test('with Reduce Motion, a screen in the detail pane fades in', async () => {
  jest.mocked(useReducedMotion).mockReturnValue(true);
  const { user } = await renderApp({
    initialTab: 'More',
    windowSize: { width: 1024, height: 1366 },
  });

  await user.press(getButton('Add question'));

  expect(getTransition()).toBe('fade');
});
