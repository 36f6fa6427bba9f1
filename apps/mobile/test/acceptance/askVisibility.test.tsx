import { screen } from '@testing-library/react-native';

import { advanceTimeBySeconds, renderApp } from '../renderApp';

test('turning on-device answers on shows Ask, where an answer streams and can be stopped', async () => {
  const { user, systemModel } = await renderApp({
    initialTab: 'More',
    prepare: (context) => context.systemModel.setAvailable(true),
  });
  Object.assign(systemModel, {
    text: 'Floss daily. Brush twice daily. Spit afterward.',
    wordIntervalMs: 1000,
  });
  expect(screen.queryByRole('tab', { name: 'Ask' })).toBeNull();

  await user.press(screen.getByRole('button', { name: /Settings/ }));
  await user.press(screen.getByRole('switch', { name: /On-device answers/ }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
  await user.press(screen.getByRole('tab', { name: 'Ask' }));
  await user.paste(screen.getByLabelText('Your question'), 'How do I care for my gums?');
  await user.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTimeBySeconds(3);
  expect(screen.getByText('Floss daily.')).toBeOnTheScreen();

  await user.press(screen.getByRole('button', { name: 'Stop' }));
  await advanceTimeBySeconds(10);

  expect(screen.getByText('Floss daily.')).toBeOnTheScreen();
  expect(screen.getByText(/Stopped before/)).toBeOnTheScreen();
});
