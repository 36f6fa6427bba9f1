import { screen } from '@testing-library/react-native';

import { getButton } from '../../../test/buttons';
import { renderApp } from '../../../test/renderApp';

const renderDamagedApp = () => renderApp({ scenarios: ['damagedDatabase'] });

test('Retry opens the journal once the fault is gone', async () => {
  const { user, databaseDriver } = await renderDamagedApp();
  databaseDriver.openError = null;

  await user.press(getButton('Retry'));

  expect(await screen.findByRole('tab', { name: 'You' })).toBeOnTheScreen();
});

test('a failed Retry says so', async () => {
  const { user } = await renderDamagedApp();

  await user.press(getButton('Retry'));

  expect(await screen.findByText(/still doesn’t open/)).toBeOnTheScreen();
});

test('a failed export is shown', async () => {
  const { user, shareSheet } = await renderDamagedApp();
  jest.spyOn(shareSheet, 'shareFile').mockRejectedValue(new Error('Share sheet unavailable'));

  await user.press(getButton('Export raw files'));

  expect(await screen.findByText('Couldn’t export the files')).toBeOnTheScreen();
});

test.each([
  ['delet', 0],
  ['delete ', 1],
])('Delete All after typing "%s" deletes the database %i times', async (text, expectedCount) => {
  const { user, databaseDriver } = await renderDamagedApp();
  const deleteFiles = jest.spyOn(databaseDriver, 'deleteFiles');
  await user.press(getButton('Delete All'));

  await user.type(screen.getByLabelText('Type DELETE to confirm'), text);
  await user.press(getButton('Delete All'));

  expect(deleteFiles).toHaveBeenCalledTimes(expectedCount);
});

describe('after a render error', () => {
  async function causeRenderError() {
    const consoleError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
    const app = await renderApp({ initialTab: 'Record' });
    const getLocale = jest.spyOn(app.deviceInfo, 'getLocale').mockImplementation(() => {
      throw new Error('Locale unavailable');
    });
    await app.user.press(getButton('Jump to a day'));
    getLocale.mockRestore();
    consoleError.mockRestore();
    return app;
  }

  test('the window error screen shows its message', async () => {
    await causeRenderError();

    expect(screen.getByText('Details: Locale unavailable')).toBeOnTheScreen();
  });

  test('Try again restores the window', async () => {
    const { user } = await causeRenderError();

    await user.press(getButton('Try again'));

    expect(screen.getByRole('tab', { name: 'Record' })).toBeSelected();
  });
});
