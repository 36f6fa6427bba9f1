import { act, fireEvent, screen } from '@testing-library/react-native';
import { encode } from 'jpeg-js';

import { pressButtons } from '../../../test/buttons';
import { pickValue } from '../../../test/pickValue';
import { advanceTimeBySeconds, getWindow, relaunchApp, renderApp } from '../../../test/renderApp';
import { ANALYSIS_LONG_EDGE } from '../../domain/photoPixels/rgbaImage';
import { listDrafts } from '../../domain/photos/draftRepository';
import { getLatestPhoto, listPhotos } from '../../domain/photos/photoRepository';

const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] };
const getOverlay = () => screen.getByRole('img', { name: /^Your last photo/ });

async function renderConfirmScreen() {
  const app = await renderApp();
  await pressButtons(app, 'Add photo', 'Take photo');
  return app;
}

const typeNote = (note) => fireEvent.changeText(screen.getByLabelText('Note (optional)'), note);

describe('the camera', () => {
  test('a photo is saved with the chosen view, date and note', async () => {
    const app = await renderApp();

    await pressButtons(app, 'Add photo', 'Upper', 'Take photo', /^Date taken/);
    await pickValue('Date taken', '2027-01-03');
    typeNote('Sore behind a molar');
    await pressButtons(app, 'Save photo');

    expect(getLatestPhoto(app.database)).toMatchObject({
      photoView: 'upper',
      localDate: '2027-01-03',
      note: 'Sore behind a molar',
    });
  });

  test('a full set counts skipped views in its progress', async () => {
    const app = await renderApp();

    await pressButtons(app, 'Add photo', 'Full set', 'Take photo', 'Skip', 'Take photo');

    expect(screen.getByRole('heading', { name: 'Left · 4 of 5' })).toBeOnTheScreen();
  });

  test('a full set saves the views that were not skipped', async () => {
    const app = await renderApp();

    await pressButtons(app, 'Add photo', 'Full set', 'Take photo', 'Skip', 'Take photo');
    await pressButtons(app, 'Take photo', 'Skip', 'Save 3 photos');

    const photos = listPhotos(app.database, 'all', 5, 'oldestFirst');
    expect(photos.map((photo) => photo.photoView)).toEqual(['front', 'lower', 'left']);
  });

  test('the self-timer takes the photo after three seconds', async () => {
    const app = await renderApp();
    await pressButtons(app, 'Add photo', '3 s timer', 'Take photo');

    await advanceTimeBySeconds(1);
    await advanceTimeBySeconds(1);
    expect(listDrafts(app.database, 'main')).toHaveLength(0);
    await advanceTimeBySeconds(1);
    expect(listDrafts(app.database, 'main')).toHaveLength(1);
  });

  test('leaving the app cancels the self-timer', async () => {
    const app = await renderApp();
    await pressButtons(app, 'Add photo', '3 s timer', 'Take photo');

    act(() => app.windowManager.setWindowState('main', 'background'));

    expect(screen.queryByRole('button', { name: 'Cancel timer' })).toBeNull();
  });

  test('the last photo is mirrored over the front camera', async () => {
    const app = await renderApp({ scenarios: ['onePhoto'] });

    await pressButtons(app, 'Add photo');

    expect(getOverlay()).toHaveStyle(MIRRORED_STYLE);
  });

  test('the last photo is not mirrored over the back camera', async () => {
    const app = await renderApp({ scenarios: ['onePhoto'] });

    await pressButtons(app, 'Add photo', 'Use back camera');

    expect(getOverlay()).not.toHaveStyle(MIRRORED_STYLE);
  });

  test('a camera that fails to start can be tried again', async () => {
    const app = await renderApp({ scenarios: ['cameraFailure'] });
    await pressButtons(app, 'Add photo');
    expect(screen.getByText('The camera didn’t start')).toBeOnTheScreen();

    app.camera.startError = null;
    await pressButtons(app, 'Try again');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test('a failed retake is explained', async () => {
    const app = await renderConfirmScreen();
    app.camera.captureError = new Error('Capture session interrupted');

    await pressButtons(app, 'Retake', 'Take photo');

    expect(screen.getByText(/The camera didn’t deliver a picture/)).toBeOnTheScreen();
  });

  test('a failed retake keeps the draft and its note', async () => {
    const app = await renderConfirmScreen();
    typeNote('Chipped edge');
    app.camera.captureError = new Error('Capture session interrupted');

    await pressButtons(app, 'Retake', 'Take photo');
    await pressButtons(app, 'OK', 'Close', 'Save photo');

    expect(getLatestPhoto(app.database).note).toBe('Chipped edge');
  });

  test('a retake returns to the same draft with a new image', async () => {
    const app = await renderConfirmScreen();
    const [draft] = listDrafts(app.database, 'main');

    await pressButtons(app, 'Retake', 'Take photo', 'Save photo');

    expect(listPhotos(app.database, 'all', 5)).toMatchObject([{ id: draft.id }]);
    expect(getLatestPhoto(app.database).localUri).not.toBe(draft.localUri);
  });
});

describe('with camera access denied', () => {
  test('Add photo opens the library instead', async () => {
    const app = await renderApp();
    app.cameraPermission.promptResult = 'denied';
    app.photoLibrary.nextSelection = [{}];

    await pressButtons(app, 'Add photo');

    expect(screen.getByRole('heading', { name: 'New photo' })).toBeOnTheScreen();
  });

  test("the banner opens the system's settings", async () => {
    const app = await renderApp({ scenarios: ['cameraDenied'] });

    await pressButtons(app, 'Open Settings');

    expect(app.cameraPermission.settingsOpenCount).toBe(1);
  });

  test("the banner goes once access is granted in the system's settings", async () => {
    const app = await renderApp({ scenarios: ['cameraDenied'] });
    await screen.findByText('Camera access is off');

    act(() => app.windowManager.setWindowState('main', 'background'));
    app.cameraPermission.status = 'granted';
    await act(async () => app.windowManager.setWindowState('main', 'active'));

    expect(screen.queryByText('Camera access is off')).toBeNull();
  });
});

describe('a retake after camera access has changed', () => {
  test('asks for access again when a one-time grant has expired', async () => {
    const app = await renderConfirmScreen();
    app.cameraPermission.status = 'undetermined';

    await pressButtons(app, 'Retake');

    expect(app.cameraPermission.status).toBe('granted');
    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
  });

  test("leads to the system's settings when access is denied", async () => {
    const app = await renderConfirmScreen();
    app.cameraPermission.status = 'denied';

    await pressButtons(app, 'Retake', 'Open Settings');

    expect(app.cameraPermission.settingsOpenCount).toBe(1);
    expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
  });
});

describe('the confirm screen', () => {
  test('advice on a dark photo does not block saving', async () => {
    const app = await renderApp();
    const data = new Uint8Array(32 * 32 * 4).fill(8);
    app.photoLibrary.nextSelection = [{ bytes: encode({ width: 32, height: 32, data }).data }];

    await pressButtons(app, 'Choose from library');
    expect(await screen.findByText('This photo looks dark')).toBeOnTheScreen();
    await pressButtons(app, 'Save photo');

    expect(getLatestPhoto(app.database)).not.toBeNull();
  });

  test('advice is given again for the cropped part', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{ width: 2000, height: 1000 }];

    await pressButtons(app, 'Choose from library', 'Crop', 'Tighter', 'Done');

    expect(app.imageProcessor.requests.at(-1)).toMatchObject({
      crop: { x: 100, y: 50, width: 1800, height: 900 },
      maxLongEdge: ANALYSIS_LONG_EDGE,
    });
  });

  test('the crop is applied on save', async () => {
    const app = await renderApp();
    app.photoLibrary.nextSelection = [{ width: 2000, height: 1000 }];

    await pressButtons(app, 'Choose from library', 'Crop', 'Tighter', 'Done', 'Save photo');

    expect(getLatestPhoto(app.database)).toMatchObject({ width: 1800, height: 900 });
  });

  test('a full disk is named and the draft stays', async () => {
    const app = await renderConfirmScreen();
    await pressButtons(app, 'Crop', 'Tighter', 'Done');
    app.disk.freeBytes = 0;

    await pressButtons(app, 'Save photo');

    expect(screen.getByText(/out of storage/)).toBeOnTheScreen();
    expect(listDrafts(app.database, 'main')).toHaveLength(1);
  });

  test('a typed note survives a process kill', async () => {
    const app = await renderConfirmScreen();
    typeNote('Bleeds when I floss');
    await advanceTimeBySeconds(1);

    await pressButtons(await relaunchApp(app), 'Review and save');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('Bleeds when I floss');
  });

  test('a note over the limit is kept but not saved', async () => {
    const app = await renderConfirmScreen();
    typeNote('x'.repeat(503));

    await pressButtons(app, 'Save photo');

    expect(screen.getByText('Shorten this by 3 characters.')).toBeOnTheScreen();
    expect(getLatestPhoto(app.database)).toBeNull();
  });

  test('going back can keep the photo for later', async () => {
    const app = await renderConfirmScreen();

    await pressButtons(app, 'Back', 'Keep for later');

    expect(screen.getByText('1 photo not saved yet')).toBeOnTheScreen();
  });

  test('going back can discard the photo with its files', async () => {
    const app = await renderConfirmScreen();

    await pressButtons(app, 'Back', 'Discard');

    expect(screen.getByText('No photos yet')).toBeOnTheScreen();
    expect(app.disk.listPaths('documents/photos')).toEqual([]);
  });

  test("one window's draft is not offered in another", async () => {
    await renderApp({ scenarios: ['twoWindows', 'photoDraft'] });

    expect(getWindow('main').getByText('1 photo not saved yet')).toBeOnTheScreen();
    expect(getWindow('window-2').queryByText('1 photo not saved yet')).toBeNull();
  });
});
