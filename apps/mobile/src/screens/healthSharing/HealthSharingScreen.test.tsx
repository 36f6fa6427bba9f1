import { act, screen } from '@testing-library/react-native';

import { advanceTimeBySeconds, renderApp } from '../../../test/renderApp';

let app;

const getSwitch = (name) => screen.getByRole('switch', { name });

async function openHealthSharing(scenario) {
  app = await renderApp({ initialTab: 'More', scenarios: [scenario] });
  await app.user.press(screen.getByRole('button', { name: /^Health sharing/ }));
}

test('a denied type stays off with an explanation', async () => {
  await openHealthSharing('healthDenied');

  await app.user.press(getSwitch(/^Brushing/));

  expect(getSwitch(/^Brushing/)).not.toBeChecked();
  expect(screen.getByRole('alert')).toHaveTextContent(/Access wasn’t allowed/);
});

test('access withdrawn in the system settings turns the toggle off on return', async () => {
  await openHealthSharing('healthSharingOn');

  act(() => app.appLifecycle.setState('background'));
  app.healthStore.access.toothbrushing = 'denied';
  act(() => app.appLifecycle.setState('active'));
  await advanceTimeBySeconds(0);

  expect(getSwitch(/^Brushing/)).not.toBeChecked();
});

test('sugar stays on without entries', async () => {
  await openHealthSharing('empty');

  await app.user.press(getSwitch(/^Dietary sugar/));

  expect(getSwitch(/^Dietary sugar/)).toBeChecked();
});

test('sugar without entries says where to check access', async () => {
  await openHealthSharing('empty');

  await app.user.press(getSwitch(/^Dietary sugar/));

  expect(screen.getByText('No sugar entries found')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open Apple Health' })).toBeOnTheScreen();
});

test('a failed sugar read can be retried', async () => {
  await openHealthSharing('empty');
  jest.spyOn(app.healthStore, 'readDailySugarTotals').mockRejectedValueOnce(new Error('Locked'));
  await app.user.press(getSwitch(/^Dietary sugar/));

  await app.user.press(screen.getByRole('button', { name: 'Try again' }));

  expect(screen.getByText('No sugar entries found')).toBeOnTheScreen();
});
