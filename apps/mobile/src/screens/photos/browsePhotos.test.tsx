import { act, fireEvent, screen } from '@testing-library/react-native';

import { seedPhotoHistory } from '../../../dev/scenarios/seedPhotos';
import { pressButtons } from '../../../test/buttons';
import { advanceTimeBySeconds, renderApp } from '../../../test/renderApp';
import { deletePhoto } from '../../domain/photos/editPhoto';
import { getLatestPhoto } from '../../domain/photos/photoRepository';
import { setNextVisitDate } from '../../domain/visitQuestions/visitQuestionEdits';

function getPairLabels() {
  return screen
    .getAllByRole('button', { name: /^\w+ photo, / })
    .map((photo) => photo.props.accessibilityLabel);
}

async function renderPhotoDetail(scenario = 'photos') {
  const app = await renderApp({ scenarios: [scenario] });
  await pressButtons(app, 'Front photo, January 12, 2027');
  return app;
}

describe('You', () => {
  test('on the day before a visit, the visit questions are one press away', async () => {
    const app = await renderApp({ prepare: (context) => setNextVisitDate(context, '2027-01-13') });

    await pressButtons(app, /Visit tomorrow/);

    expect(screen.getByRole('button', { name: 'Add question' })).toBeOnTheScreen();
  });

  test('a visit in two days is not shown', async () => {
    await renderApp({ prepare: (context) => setNextVisitDate(context, '2027-01-14') });

    expect(screen.queryByRole('button', { name: /^Visit questions/ })).toBeNull();
  });

  test('with one photo, the empty side invites the next', async () => {
    const app = await renderApp({ scenarios: ['onePhoto'] });

    await pressButtons(app, 'Add your next photo');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
  });

  test('a view chip pairs the latest two photos of that view', async () => {
    const app = await renderApp({ scenarios: ['photos'] });

    await pressButtons(app, 'Upper');

    expect(getPairLabels()).toEqual([
      'Upper photo, November 3, 2026',
      'Upper photo, December 22, 2026',
    ]);
  });

  test('selecting each side and then a date picks any pair', async () => {
    const app = await renderApp({ scenarios: ['photos'] });

    await pressButtons(app, 'Nov 3');
    await app.user.press(screen.getByRole('radio', { name: /^Newer photo/ }));
    await pressButtons(app, 'Dec 1');

    expect(getPairLabels()).toEqual([
      'Front photo, November 3, 2026',
      'Front photo, December 1, 2026',
    ]);
  });

  test('the oldest of 500 photos is three presses away', async () => {
    const app = await renderApp({
      prepare: (context) => seedPhotoHistory(context, 500, ['front']),
    });

    await pressButtons(app, 'All dates', '2017', 'Front photo, June 20, 2017');

    expect(getPairLabels()).toEqual([
      'Front photo, June 20, 2017',
      'Front photo, January 12, 2027',
    ]);
  });

  test('a new photo replaces a chosen pair', async () => {
    const app = await renderApp({ scenarios: ['photos'] });

    await pressButtons(app, 'Upper', 'Nov 3', 'Add photo', 'Take photo', 'Save photo');

    expect(getPairLabels()).toEqual([
      'Upper photo, December 22, 2026',
      'Upper photo, January 12, 2027',
    ]);
  });
});

describe('photo detail', () => {
  test('an edited note and view are shown after saving', async () => {
    const app = await renderPhotoDetail();

    await pressButtons(app, 'Edit note, date and view');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'No bleeding');
    await app.user.press(screen.getByRole('radio', { name: 'Lower' }));
    await pressButtons(app, 'Save changes');

    expect(screen.getByRole('heading', { name: 'Lower' })).toBeOnTheScreen();
    expect(screen.getByText('No bleeding')).toBeOnTheScreen();
  });

  test('closing the editor with a changed note asks first', async () => {
    const app = await renderPhotoDetail();
    await pressButtons(app, 'Edit note, date and view');
    fireEvent.changeText(screen.getByLabelText('Note (optional)'), 'No bleeding');

    await pressButtons(app, 'Close', 'Keep editing');

    expect(screen.getByLabelText('Note (optional)')).toHaveDisplayValue('No bleeding');
  });

  test.each([
    ['Rotate', { rotationDegrees: 90 }],
    ['Flip', { isFlippedHorizontally: true }],
  ])('%s replaces the image', async (toolName, edit) => {
    const app = await renderPhotoDetail();
    const { localUri } = getLatestPhoto(app.database);

    await pressButtons(app, toolName);

    expect(app.imageProcessor.requests[0]).toMatchObject(edit);
    expect(getLatestPhoto(app.database).localUri).not.toBe(localUri);
  });

  test('the shared file is the photo', async () => {
    const app = await renderPhotoDetail();

    await pressButtons(app, 'Save or share');

    const [{ bytes }] = app.shareSheet.sharedFiles;
    expect(bytes).toBe(await app.documentFiles.readBytes(getLatestPhoto(app.database).localUri));
  });

  test('the shared file is named by its date and view', async () => {
    const app = await renderPhotoDetail();

    await pressButtons(app, 'Save or share');

    const [{ uri }] = app.shareSheet.sharedFiles;
    expect(uri).toMatch(/\/2027-01-12-front\.jpg$/);
  });

  test('a confirmed deletion returns to You with the remaining pair', async () => {
    const app = await renderPhotoDetail();

    await pressButtons(app, 'Delete photo', 'Delete');

    expect(getPairLabels()).toEqual([
      'Front photo, December 1, 2026',
      'Front photo, December 22, 2026',
    ]);
  });

  test('the viewer and the detail close when another window deletes the photo', async () => {
    const app = await renderPhotoDetail();
    await pressButtons(app, 'Zoom');

    act(() => deletePhoto(app, getLatestPhoto(app.database).id));
    await advanceTimeBySeconds(1);

    expect(screen.getByRole('heading', { name: 'You' })).toBeOnTheScreen();
  });

  test('a photo whose file is missing shows a placeholder and keeps its note and date', async () => {
    await renderPhotoDetail('missingPhoto');

    expect(screen.getByText('Photo missing')).toBeOnTheScreen();
    expect(screen.getByText('Less tender this week.')).toBeOnTheScreen();
    expect(screen.getByText('January 12, 2027')).toBeOnTheScreen();
  });
});
