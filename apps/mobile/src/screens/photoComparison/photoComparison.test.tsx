import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { seedPhotoHistory } from '../../../dev/scenarios/seedPhotos';
import { getButton, pressButtons } from '../../../test/buttons';
import { advanceTimeBySeconds, relaunchApp, renderApp } from '../../../test/renderApp';
import { savePairAnalysis } from '../../domain/photoAlignment/alignmentRepository';
import { IDENTITY_TRANSFORM } from '../../domain/photoAlignment/similarityTransform';
import { deletePhoto } from '../../domain/photos/editPhoto';
import { getLatestPhoto } from '../../domain/photos/photoRepository';

async function openCompare(scenarios, prepare = undefined) {
  const app = await renderApp({ scenarios, prepare });
  await pressButtons(app, 'Compare');
  return app;
}

/** Weekly front photos whose adjacent pairs are already analyzed, which keeps the tests quick. */
const seedAlignedPhotos = (photoCount) => (context) => {
  const photos = seedPhotoHistory(context, photoCount, ['front']).slice(-4);
  const analysis = { transform: IDENTITY_TRANSFORM, score: 0.9, isLightingDifferent: false };
  photos.slice(1).forEach((newer, index) => {
    savePairAnalysis(context, { older: photos[index], newer, isScaleFixed: false }, analysis);
  });
};

describe('Compare', () => {
  test('opening a pair lines it up', async () => {
    await openCompare(['comparison']);

    expect(getButton('Lined up. Adjust')).toBeVisible();
  });

  test('choosing a photo taken in lamp light notes that the lighting differs', async () => {
    const app = await openCompare(['comparison']);
    expect(screen.queryByText('The lighting differs')).toBeNull();

    await pressButtons(app, 'Front photo, December 1, 2026');

    expect(screen.getByText('The lighting differs')).toBeVisible();
  });

  test('the filmstrip replaces the selected side', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(3));
    await pressButtons(app, /^Change the newer photo: Today/);

    await pressButtons(app, 'Front photo, December 29, 2026');

    expect(getButton(/^Change the older photo: Dec 29/)).toBeVisible();
    expect(getButton(/^Change the newer photo: Jan 5/)).toBeVisible();
  });

  test('the filmstrip renders a few of 500 photos', async () => {
    await openCompare(['empty'], seedAlignedPhotos(500));

    expect(screen.getAllByRole('button', { name: /^Front photo,/ }).length).toBeLessThan(20);
  });

  test('the filmstrip loads thumbnails only', async () => {
    await openCompare(['empty'], seedAlignedPhotos(3));

    const item = within(getButton('Front photo, December 29, 2026'));

    expect(item.UNSAFE_getByType(Image).props.source.uri).toMatch(/-thumbnail\.jpg$/);
  });

  test('no photo is copied to the disk cache, where it would outlive its deletion', async () => {
    await openCompare(['empty'], seedAlignedPhotos(3));

    const cachePolicies = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.cachePolicy);

    expect(new Set(cachePolicies)).toEqual(new Set(['memory']));
  });

  test('a screen reader can move the divider', async () => {
    await openCompare(['empty'], seedAlignedPhotos(2));
    const divider = screen.getByRole('slider', { name: 'Divider' });

    fireEvent(divider, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
    await advanceTimeBySeconds(0.1);

    expect(divider).toHaveAccessibilityValue({ now: 60 });
  });

  test('a missing file is named', async () => {
    await openCompare(['comparisonMissingFile']);

    expect(screen.getByText('A photo isn’t on this device')).toBeVisible();
  });

  test('a pair with a missing file cannot be shared', async () => {
    await openCompare(['comparisonMissingFile']);

    expect(getButton('Share both photos')).toBeDisabled();
  });

  test('a failed analysis can be retried', async () => {
    const app = await openCompare(['comparison', 'diskFull']);
    app.disk.freeBytes = 1e9;

    await pressButtons(app, /^These couldn’t be lined up/);

    expect(getButton('Lined up. Adjust')).toBeVisible();
  });

  test('a photo deleted in another window ends the comparison', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(2));

    act(() => deletePhoto(app, getLatestPhoto(app.database).id));

    expect(screen.getByRole('heading', { name: 'A photo was deleted' })).toBeVisible();
  });

  test('the pair cannot be shared before both photos show', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(2));

    await pressButtons(app, 'Share both photos');

    expect(getButton('Share image')).toBeDisabled();
  });

  test('the pair is shared as one JPEG named after both dates', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(2));
    await pressButtons(app, 'Share both photos');

    const sheet = within(screen.getByLabelText('Share as one image'));
    for (const image of sheet.UNSAFE_getAllByType(Image)) fireEvent(image, 'load');
    await pressButtons(app, 'Share image');

    expect(app.shareSheet.sharedFiles).toMatchObject([
      { mimeType: 'image/jpeg', uri: expect.stringContaining('2027-01-05-and-2027-01-12.jpg') },
    ]);
  });
});

describe('manual adjustment', () => {
  test('a suggestion is applied only when the user saves it', async () => {
    const app = await openCompare(['comparisonSuggested']);
    expect(getButton('As taken. Adjust')).toBeVisible();

    await pressButtons(app, /^Line these up\?/);
    await pressButtons(app, 'Save');

    expect(getButton('Adjusted. Adjust')).toBeVisible();
  });

  test('a reset outlasts a relaunch', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(2));
    await pressButtons(app, 'Lined up. Adjust');
    await pressButtons(app, 'Reset');
    await pressButtons(app, 'Save');

    await pressButtons(await relaunchApp(app), 'Compare');

    expect(getButton('As taken. Adjust')).toBeVisible();
  });

  test('closing with an unsaved adjustment asks first', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(2));
    await pressButtons(app, 'Lined up. Adjust');
    await pressButtons(app, 'Move left');

    await pressButtons(app, 'Close');

    expect(screen.getByText('Discard your changes?')).toBeVisible();
  });
});

describe('time-lapse', () => {
  test('a free user is offered Pro and no playback', async () => {
    const app = await openCompare(['empty'], seedAlignedPhotos(3));

    await pressButtons(app, /^Time-lapse/);

    expect(getButton('See Pro')).toBeVisible();
    expect(screen.queryByRole('slider', { name: 'Date' })).toBeNull();
  });

  test('playback starts at the oldest photo', async () => {
    const app = await openCompare(['pro'], seedAlignedPhotos(3));
    await pressButtons(app, /^Time-lapse/);
    expect(screen.getByRole('img', { name: 'Photo of December 29, 2026' })).toBeVisible();
  });

  test('playback stops at the newest photo', async () => {
    const app = await openCompare(['pro'], seedAlignedPhotos(3));
    await pressButtons(app, /^Time-lapse/);

    await advanceTimeBySeconds(3);

    expect(screen.getByRole('img', { name: 'Photo of January 12, 2027' })).toBeVisible();
    expect(getButton('Play')).toBeVisible();
  });

  test('stepping to the next photo stays on it', async () => {
    const app = await openCompare(['pro'], seedAlignedPhotos(3));
    await pressButtons(app, /^Time-lapse/);

    await pressButtons(app, 'Next photo');
    await advanceTimeBySeconds(3);

    expect(screen.getByText('Photo 2 of 3')).toBeVisible();
  });
});
