import { act, fireEvent, render, screen, userEvent, within } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createFakeContext, type FakeContext } from '../dev/fakes/createFakeContext';
import { createFakeServices } from '../dev/fakes/createFakeServices';
import { createFakeSignInButton } from '../dev/fakes/createFakeSignInButton';
import { applyScenarios } from '../dev/scenarios/applyScenarios';
import { createApp } from '../src/createApp';
import type { TabName } from '../src/domain/settings/settings';

const TEST_START_TIME = new Date(2027, 0, 12, 8, 12);
const PHONE_SIZE = { width: 393, height: 852 };

interface RenderOptions {
  /** Names from dev/scenarios. An empty list is a fresh install, before the disclaimer. */
  scenarios?: string[];
  initialTab?: TabName;
  currentTime?: Date;
  windowSize?: { width: number; height: number };
  /** Seeds data and configures fakes before the launch. */
  prepare?: (context: FakeContext) => unknown;
}

/** Launches the whole app on fakes, under Jest's fake timers. */
export async function renderApp(options: RenderOptions = {}) {
  const { scenarios = ['empty'], initialTab, currentTime = TEST_START_TIME, prepare } = options;
  const platform = Platform.OS as 'ios' | 'android';
  const services = await createFakeServices({
    platform,
    SignInButton: createFakeSignInButton(platform),
  });
  jest.useFakeTimers({ now: currentTime });

  const context = await createFakeContext(services);
  await applyScenarios(context, scenarios);
  if (initialTab) context.settings.update({ lastTab: initialTab });
  await prepare?.(context);
  return launchApp(context, options.windowSize);
}

/** Kills the app, dropping its timers and memory, and launches it again on the same storage. */
export async function relaunchApp(context: FakeContext) {
  screen.unmount();
  jest.clearAllTimers();
  return launchApp(context);
}

export async function advanceTimeBySeconds(seconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(seconds * 1000));
}

/** Queries within one window; the second is `window-2`. */
export function getWindow(windowId: string) {
  return within(screen.getByTestId(`window-${windowId}`));
}

async function launchApp(context: FakeContext, windowSize = PHONE_SIZE) {
  const frame = { x: 0, y: 0, ...windowSize };
  const insets = { top: 59, bottom: 34, left: 0, right: 0 };
  const windowIds = context.windowManager.listWindowIds();
  const app = createApp(context);

  render(
    <SafeAreaProvider initialMetrics={{ frame, insets }}>
      {windowIds.map((windowId) => (
        <app.WindowRoot key={windowId} windowId={windowId} />
      ))}
    </SafeAreaProvider>,
  );
  await advanceTimeBySeconds(0);
  for (const windowId of windowIds) {
    fireEvent(screen.getByTestId(`window-${windowId}`), 'layout', {
      nativeEvent: { layout: frame },
    });
  }
  await advanceTimeBySeconds(0);

  // The app's own stores replace the seeding ones, so that a write in a test notifies the screens.
  const launch = app.launcher.getSnapshot();
  const sharedState = launch.status === 'ready' ? launch.sharedState : {};
  const user = userEvent.setup({ advanceTimers: jest.advanceTimersByTime });
  return { ...context, ...sharedState, user };
}
