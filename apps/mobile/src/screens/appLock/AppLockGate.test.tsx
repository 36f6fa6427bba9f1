import { act, screen } from '@testing-library/react-native';

import { seedPhoto } from '../../../dev/scenarios/seedPhotos';
import { advanceTimeBySeconds, renderApp } from '../../../test/renderApp';

const NOTE = 'Sore gum';
const queryLockScreen = () => screen.queryByText('Your journal is locked');

const renderLockedApp = (result) =>
  renderApp({
    initialTab: 'Record',
    prepare(context) {
      seedPhoto(context, { note: NOTE });
      context.settings.update({ isAppLockOn: true });
      context.authenticator.result = result;
    },
  });

async function leaveAppForSeconds({ appLifecycle }, seconds) {
  act(() => appLifecycle.setState('background'));
  await advanceTimeBySeconds(seconds);
  act(() => appLifecycle.setState('active'));
  await advanceTimeBySeconds(0);
}

/** Opens the system picker from the empty You, and leaves it open. */
async function openPhotoPicker() {
  const app = await renderApp({
    prepare: ({ settings }) => settings.update({ isAppLockOn: true }),
  });
  app.photoLibrary.promptUser = () => new Promise(() => undefined);
  await app.user.press(screen.getByRole('button', { name: 'Choose from library' }));
  app.authenticator.promptCount = 0;
  return app;
}

async function turnLockOn(result) {
  const { user, authenticator } = await renderApp({ initialTab: 'More' });
  authenticator.result = result;
  await user.press(screen.getByRole('button', { name: 'Settings' }));
  await user.press(screen.getByRole('switch', { name: /App lock/ }));
}

test('no note is rendered after authentication is cancelled at launch', async () => {
  await renderLockedApp('cancelled');

  expect(queryLockScreen()).toBeOnTheScreen();
  expect(screen.queryByText(new RegExp(NOTE), { includeHiddenElements: true })).toBeNull();
});

test('Unlock prompts again and opens the journal', async () => {
  const { user, authenticator } = await renderLockedApp('cancelled');
  authenticator.result = 'success';

  await user.press(screen.getByRole('button', { name: 'Unlock' }));

  expect(screen.getByText(new RegExp(NOTE))).toBeVisible();
});

test('leaving the app for a moment hides the journal', async () => {
  const app = await renderLockedApp('success');
  app.authenticator.result = 'cancelled';

  await leaveAppForSeconds(app, 1);

  expect(screen.getByText(new RegExp(NOTE), { includeHiddenElements: true })).not.toBeVisible();
});

test('a cancelled prompt does not open another one', async () => {
  const { appLifecycle, authenticator } = await renderLockedApp('cancelled');

  act(() => appLifecycle.setState('inactive'));
  act(() => appLifecycle.setState('active'));

  expect(authenticator.promptCount).toBe(1);
});

test('20 seconds in the photo picker do not prompt', async () => {
  const app = await openPhotoPicker();

  await leaveAppForSeconds(app, 20);

  expect(app.authenticator.promptCount).toBe(0);
});

test('over 2 minutes in the photo picker prompt', async () => {
  const app = await openPhotoPicker();

  await leaveAppForSeconds(app, 121);

  expect(app.authenticator.promptCount).toBe(1);
});

test('typed text is kept while the app is locked', async () => {
  const app = await renderLockedApp('success');
  await app.user.press(screen.getByRole('button', { name: /Learn/ }));
  await app.user.type(screen.getByLabelText(/Search/), 'gums');

  await leaveAppForSeconds(app, 300);

  expect(screen.getByDisplayValue('gums')).toBeVisible();
});

test('a device without a passcode turns the lock off with a notice', async () => {
  const { settings } = await renderLockedApp('noPasscode');

  expect(settings.getSnapshot().isAppLockOn).toBe(false);
  expect(screen.getByText('App lock is off')).toBeOnTheScreen();
});

test('a successful prompt turns the lock on', async () => {
  await turnLockOn('success');

  expect(screen.getByRole('switch', { name: /App lock/ })).toBeChecked();
});

test('a cancelled prompt leaves the lock off', async () => {
  await turnLockOn('cancelled');

  expect(screen.getByRole('switch', { name: /App lock/ })).not.toBeChecked();
});
