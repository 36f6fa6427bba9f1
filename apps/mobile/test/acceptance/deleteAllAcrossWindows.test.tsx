import { getLatestPhoto } from '../../src/domain/photos/photoRepository';
import { advanceTimeBySeconds, getWindow, renderApp } from '../renderApp';

async function openDeleteAllInFirstWindow() {
  const app = await renderApp({ scenarios: ['twoWindows', 'unreadPhoto', 'careStreak'] });
  const window = getWindow('main');
  await app.user.press(window.getByRole('tab', { name: 'More' }));
  await app.user.press(window.getByRole('button', { name: 'Settings' }));
  await app.user.press(window.getByRole('button', { name: 'Delete All' }));
  return app;
}

async function confirmDeletion(user, text) {
  await user.type(getWindow('main').getByLabelText('Type DELETE to confirm'), text);
  await user.press(getWindow('main').getByRole('button', { name: 'Delete All' }));
  await advanceTimeBySeconds(1);
}

test('Delete All in one window returns both windows to first run', async () => {
  const { user } = await openDeleteAllInFirstWindow();

  await confirmDeletion(user, 'delete');

  expect(getWindow('main').getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
  expect(getWindow('window-2').getByRole('button', { name: 'I understand' })).toBeOnTheScreen();
});

test('the other window has no data after Delete All', async () => {
  const { user } = await openDeleteAllInFirstWindow();
  await confirmDeletion(user, 'DELETE');

  await user.press(getWindow('window-2').getByRole('button', { name: 'I understand' }));

  expect(getWindow('window-2').getByText('No photos yet')).toBeOnTheScreen();
});

test('nothing is deleted without the typed confirmation', async () => {
  const { user, database } = await openDeleteAllInFirstWindow();

  await confirmDeletion(user, 'del');

  expect(getLatestPhoto(database)).toBeTruthy();
});
