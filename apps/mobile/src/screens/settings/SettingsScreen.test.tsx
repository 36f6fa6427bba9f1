import { screen } from '@testing-library/react-native';

import { relaunchApp, renderApp } from '../../../test/renderApp';

test('choosing Dark applies it to the views that the system draws', async () => {
  const { user, systemAppearance } = await renderApp({ initialTab: 'More' });

  await user.press(screen.getByRole('button', { name: 'Settings' }));
  await user.press(screen.getByRole('radio', { name: 'Dark' }));

  expect(systemAppearance.colorScheme).toBe('dark');
});

test('the app reopens on the last tab', async () => {
  const app = await renderApp();
  await app.user.press(screen.getByRole('tab', { name: 'Record' }));

  await relaunchApp(app);

  expect(screen.getByRole('tab', { name: 'Record' })).toBeSelected();
});
