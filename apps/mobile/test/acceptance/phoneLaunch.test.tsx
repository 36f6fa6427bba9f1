// Runs the phone's entry point with its real adapters. Expo's preset mocks most native modules,
// and this file mocks the rest.
import { act, fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { AppRegistry, Platform } from 'react-native';
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

import { DEFAULT_WINDOW_ID } from '../../src/services/windowManager';

const mockEvaluatedLibraries = new Set();
let mockDatabase;

function mockLazyLibrary(name) {
  mockEvaluatedLibraries.add(name);
  return {};
}

jest.mock('llama.rn', () => mockLazyLibrary('llama.rn'));
jest.mock('@react-native-ai/apple', () => mockLazyLibrary('@react-native-ai/apple'));
jest.mock('expo-iap', () => mockLazyLibrary('expo-iap'));
jest.mock('@kingstinct/react-native-healthkit', () => mockLazyLibrary('react-native-healthkit'));
jest.mock('react-native-health-connect', () => mockLazyLibrary('react-native-health-connect'));

jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera', () => ({
  Camera: { getCameraPermissionsAsync: async () => ({ status: 'undetermined' }) },
}));
jest.mock('expo-notifications', () => ({
  setNotificationHandler: jest.fn(),
  addNotificationResponseReceivedListener: () => ({ remove: jest.fn() }),
  getLastNotificationResponse: () => null,
}));
jest.mock('expo-sqlite', () => ({
  openDatabaseSync: () => ({
    execSync: (sql) => mockDatabase.exec(sql),
    prepareSync(sql) {
      function executeStatement(parameters) {
        const rows = mockDatabase.exec(sql, parameters)[0]?.values ?? [];
        return { changes: mockDatabase.getRowsModified(), getAllSync: () => rows };
      }
      return { executeSync: executeStatement, executeForRawResultSync: executeStatement };
    },
  }),
}));
jest.mock('@react-native-community/datetimepicker', () => ({}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keychain', () => ({ ERROR_CODE: {} }));
// MMKV replaces its own storage under Jest, but imports Nitro first.
jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-nitro-google-signin', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('../../modules/journal-platform', () => {
  const addListener = () => ({ remove: () => undefined });
  return {
    getIosModule: () => ({ addListener, getWindowStates: () => ({ 'scene-1': 'active' }) }),
    getAndroidModule: () => ({ addListener, consumePrivacyPolicyRequest: () => false }),
  };
});

let Root;

beforeAll(async () => {
  mockDatabase = new (await initSqlJs()).Database();
  jest.useFakeTimers();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  await import('../../index');
  const [, getComponent] = registerComponent.mock.calls.findLast(([name]) => name === 'main');
  Root = getComponent();
});

/** The scene delegate passes `windowId`. Android's activity passes no props. */
async function mountRoot() {
  const windowId = Platform.OS === 'ios' ? 'scene-1' : undefined;
  render(<Root windowId={windowId} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
  fireEvent(screen.getByTestId(`window-${windowId ?? DEFAULT_WINDOW_ID}`), 'layout', {
    nativeEvent: { layout: { x: 0, y: 0, width: 393, height: 852 } },
  });
  await act(() => jest.advanceTimersByTimeAsync(5000));
}

// The entry point is evaluated once, so these tests are consecutive steps of one launch.
test('the entry point reaches first run', async () => {
  await mountRoot();

  expect(screen.getByText('Educational only')).toBeOnTheScreen();
});

test('first run evaluates no model, purchase or health library', async () => {
  await mountRoot();

  expect([...mockEvaluatedLibraries]).toEqual([]);
});

test('the tabs evaluate only the purchase library, which checks the subscription', async () => {
  await mountRoot();

  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  await user.press(screen.getByRole('button', { name: 'I understand' }));
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
  expect([...mockEvaluatedLibraries]).toEqual(['expo-iap']);
});
