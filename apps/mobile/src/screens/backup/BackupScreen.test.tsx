import { screen } from '@testing-library/react-native';

import { pressButtons } from '../../../test/buttons';
import { renderApp } from '../../../test/renderApp';

async function openBackup(...scenarios) {
  const app = await renderApp({ scenarios, initialTab: 'More' });
  await pressButtons(app, /^Backup/);
  return app;
}

test('says that the file is not encrypted', async () => {
  await openBackup('onePhoto');

  expect(screen.getByText('The file is not encrypted')).toBeOnTheScreen();
});

test('a saved backup shows its date in More', async () => {
  const { user } = await openBackup('onePhoto');

  await pressButtons({ user }, 'Save a backup', 'Done', 'Back');

  expect(screen.getByRole('button', { name: /Last saved Jan 12/ })).toBeOnTheScreen();
});

test('canceling the directory picker saves nothing', async () => {
  const { user, documentPicker } = await openBackup('onePhoto');
  documentPicker.isCancelling = true;

  await pressButtons({ user }, 'Save a backup');

  expect(screen.getByText('No backup yet')).toBeOnTheScreen();
});

test('a running backup can be canceled', async () => {
  const { user, archiver } = await openBackup('onePhoto');
  archiver.isStalled = true;
  await pressButtons({ user }, 'Save a backup');
  await screen.findByRole('progressbar', { name: 'Packing your backup' });

  await pressButtons({ user }, 'Cancel');

  expect(await screen.findByText('No backup yet')).toBeOnTheScreen();
});

test('a backup sent to another app counts once the user says that it arrived', async () => {
  const { user, shareSheet } = await openBackup('onePhoto');

  await pressButtons({ user }, 'Send to another app', 'Send backup', 'Yes, it’s saved');

  expect(shareSheet.sharedFiles).toMatchObject([{ mimeType: 'application/zip' }]);
  expect(screen.getByRole('heading', { name: 'Last saved Jan 12' })).toBeOnTheScreen();
});

test('the review shows what would be added, and that deleted items return', async () => {
  const { user } = await openBackup('backedUp');

  await pressButtons({ user }, /^Restore a backup/);

  expect(await screen.findByText('2 to add')).toBeOnTheScreen();
  expect(screen.getByText(/deleted since this backup will return/)).toBeOnTheScreen();
});

test('leaving the review discards the extracted files', async () => {
  const { user, disk } = await openBackup('backedUp');
  await pressButtons({ user }, /^Restore a backup/);
  await screen.findByRole('heading', { name: 'Ready to restore' });

  await pressButtons({ user }, 'Back');

  expect(disk.listPaths('cache/backup')).toEqual([]);
});

test('the empty You leads to a restore, which counts a missing photo', async () => {
  const { user } = await renderApp({ scenarios: ['incompleteBackup'] });

  await pressButtons({ user }, 'Restore a backup', 'Restore a backup', 'Restore');

  expect(await screen.findByText('24 of 25 photos restored')).toBeOnTheScreen();
});

test('a truncated archive gets a message that names the cause', async () => {
  const { user, documentPicker } = await openBackup('newPhone');
  documentPicker.files[0].bytes = documentPicker.files[0].bytes.slice(0, 9999);

  await pressButtons({ user }, 'Restore a backup');

  expect(await screen.findByText(/cut short.*Your journal is unchanged/)).toBeOnTheScreen();
});

test('the reminder on You can be hidden', async () => {
  const { user } = await renderApp({ scenarios: ['backupOverdue'] });
  expect(screen.getByText('15 photos not in a backup yet')).toBeOnTheScreen();

  await pressButtons({ user }, 'Hide backup reminder');

  expect(screen.queryByText(/not in a backup yet/)).toBeNull();
});
