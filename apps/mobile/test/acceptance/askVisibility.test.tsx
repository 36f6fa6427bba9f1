import { screen } from '@testing-library/react-native';

import { advanceTimeBySeconds, renderApp } from '../renderApp';

function renderWithSystemModel() {
  return renderApp({
    initialTab: 'More',
    prepare: (context) => context.systemModel.setAvailable(true),
  });
}

async function turnOnDeviceAnswersOn({ user }) {
  await user.press(screen.getByRole('button', { name: /Settings/ }));
  await user.press(screen.getByRole('switch', { name: /On-device answers/ }));
  await user.press(screen.getByRole('button', { name: 'Back' }));
}

/** Returns when the first of the answer's three sentences has been generated. */
async function startAnswer() {
  const app = await renderWithSystemModel();
  Object.assign(app.systemModel, {
    text: 'Floss daily. Brush twice daily. Spit afterward.',
    wordIntervalMs: 1000,
  });
  await turnOnDeviceAnswersOn(app);
  await app.user.press(screen.getByRole('tab', { name: 'Ask' }));
  await app.user.paste(screen.getByLabelText('Your question'), 'How do I care for my gums?');
  await app.user.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTimeBySeconds(3);
  return app;
}

test('turning on-device answers on shows the Ask tab', async () => {
  const app = await renderWithSystemModel();
  expect(screen.queryByRole('tab', { name: 'Ask' })).toBeNull();

  await turnOnDeviceAnswersOn(app);

  expect(screen.getByRole('tab', { name: 'Ask' })).toBeOnTheScreen();
});

test('an answer streams sentence by sentence', async () => {
  await startAnswer();

  expect(screen.getByText('Floss daily.')).toBeOnTheScreen();
});

test('Stop keeps the partial answer', async () => {
  const { user } = await startAnswer();

  await user.press(screen.getByRole('button', { name: 'Stop' }));
  await advanceTimeBySeconds(10);

  expect(screen.getByText('Floss daily.')).toBeOnTheScreen();
  expect(screen.getByText(/Stopped before/)).toBeOnTheScreen();
});
