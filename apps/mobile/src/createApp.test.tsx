import { act, screen } from '@testing-library/react-native';

import { renderApp } from '../test/renderApp';

async function closeFirstWindow() {
  const app = await renderApp({ scenarios: ['twoWindows'] });
  act(() => app.windowManager.setWindowState('main', 'closed'));
  return app;
}

test('closing a window unmounts its screens and no others', async () => {
  await closeFirstWindow();

  expect(screen.queryByTestId('window-main')).toBeNull();
  expect(screen.getByTestId('window-window-2')).toBeOnTheScreen();
});

test('the old root stays empty when its scene reconnects', async () => {
  const { windowManager } = await closeFirstWindow();

  act(() => windowManager.setWindowState('main', 'active'));

  expect(screen.queryByTestId('window-main')).toBeNull();
});
