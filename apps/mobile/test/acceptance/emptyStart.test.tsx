import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../renderApp';

async function acceptDisclaimer() {
  const app = await renderApp({ scenarios: [] });
  await app.user.press(screen.getByRole('button', { name: 'I understand' }));
  return app;
}

test('a fresh install shows the educational-only notice and no tabs', async () => {
  await renderApp({ scenarios: [] });

  expect(screen.getByText('Educational only')).toBeOnTheScreen();
  expect(screen.queryByRole('tab')).toBeNull();
});

test('after the disclaimer, You shows "No photos yet"', async () => {
  await acceptDisclaimer();

  expect(screen.getByText('No photos yet')).toBeOnTheScreen();
});

test('after the disclaimer, Record is empty', async () => {
  const { user } = await acceptDisclaimer();

  await user.press(screen.getByRole('tab', { name: 'Record' }));

  expect(screen.getByText('Nothing recorded yet')).toBeOnTheScreen();
});

test('the disclaimer is not shown again at the next launch', async () => {
  await relaunchApp(await acceptDisclaimer());

  expect(screen.getByRole('tab', { name: 'You' })).toBeSelected();
});

test('sync starts on and can be turned off before the disclaimer is accepted', async () => {
  const { user, settings } = await renderApp({ scenarios: [] });

  await user.press(screen.getByRole('switch', { name: 'Sync', checked: true }));

  expect(settings.getSnapshot()).toMatchObject({ syncOn: false, disclaimerAcceptedAt: null });
});
