import { createFakeContext } from '../../../dev/fakes/createFakeContext';
import { createAppLockController } from './appLockController';

const MINUTE_MS = 60_000;

jest.useFakeTimers();

const runPendingTask = ({ appLock }) =>
  void appLock.runWithGracePeriod(() => new Promise(() => undefined));

/** The lock is on and the journal is unlocked. Later prompts are cancelled. */
async function launchUnlockedApp() {
  const context = await createFakeContext();
  context.settings.update({ isAppLockOn: true });
  const appLock = createAppLockController(context);
  appLock.start();
  await jest.advanceTimersByTimeAsync(0);
  context.authenticator.result = 'cancelled';
  return { ...context, appLock, isLocked: () => appLock.getSnapshot().isLocked };
}

test('leaving while a task opens a system screen does not lock', async () => {
  const app = await launchUnlockedApp();
  runPendingTask(app);

  app.appLifecycle.setState('background');

  expect(app.isLocked()).toBe(false);
});

test('leaving while a task waits on a dialog or on long work locks at once', async () => {
  const app = await launchUnlockedApp();
  runPendingTask(app);
  app.clock.advanceByMs(10_000);

  app.appLifecycle.setState('background');

  expect(app.isLocked()).toBe(true);
});

test('leaving after a task has ended locks at once', async () => {
  const app = await launchUnlockedApp();
  await app.appLock.runWithGracePeriod(() => undefined);

  app.appLifecycle.setState('background');

  expect(app.isLocked()).toBe(true);
});

test.each([
  ['the device sleeps', 3 * MINUTE_MS],
  ['the clock is set back', -3 * MINUTE_MS],
])('the grace period expires when %s', async (_name, offsetMs) => {
  const app = await launchUnlockedApp();
  runPendingTask(app);
  app.appLifecycle.setState('background');

  app.clock.setCurrentTime(new Date(Date.now() + offsetMs));
  app.appLifecycle.setState('active');

  expect(app.isLocked()).toBe(true);
});

test('the passcode screen of a prompt does not lock', async () => {
  const app = await launchUnlockedApp();
  app.authenticator.authenticate = () => new Promise(() => undefined);
  void app.appLock.setLockOn(false);
  app.clock.advanceByMs(10_000);

  app.appLifecycle.setState('background');

  expect(app.isLocked()).toBe(false);
});

test('a grace period from before the lock was turned off does not lock later', async () => {
  const app = await launchUnlockedApp();
  runPendingTask(app);
  app.appLifecycle.setState('background');
  app.settings.update({ isAppLockOn: false });
  app.appLifecycle.setState('active');
  app.clock.advanceByMs(10 * MINUTE_MS);

  app.settings.update({ isAppLockOn: true });
  app.appLifecycle.setState('active');

  expect(app.isLocked()).toBe(false);
});

test('Delete All that ends in the background leaves no lock screen', async () => {
  const app = await launchUnlockedApp();
  app.appLifecycle.setState('background');

  app.settings.reset({});

  expect(app.isLocked()).toBe(false);
});

test('Delete All that ends during the launch leaves no lock screen', async () => {
  const context = await createFakeContext();
  context.settings.update({ isAppLockOn: true });
  const appLock = createAppLockController(context);
  context.settings.reset({});

  appLock.start();

  expect(appLock.getSnapshot().isLocked).toBe(false);
});

test('a prompt that throws leaves the journal locked', async () => {
  const app = await launchUnlockedApp();
  app.appLifecycle.setState('background');
  app.authenticator.authenticate = () => Promise.reject(new Error('No activity'));

  await app.appLock.unlock();

  expect(app.appLock.getSnapshot()).toEqual({ isLocked: true, lastResult: 'failed' });
});
