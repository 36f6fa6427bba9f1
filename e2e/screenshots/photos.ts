import sharp from 'sharp';

import { getSamplePhoto } from '../../apps/mobile/dev/samplePhotos/getSamplePhoto';
import { choosePhotoFiles } from '../support/choosePhotoFiles';
import { pressButton, pressButtons, waitForText } from '../support/pageActions';
import type { ScreenshotCase } from '../support/screenshotCase';

const LATEST_PHOTO = /^Front photo, January 12/;

export const screenshotCases: ScreenshotCase[] = [
  { name: 'you-empty', isMainState: true, scenario: 'empty' },
  { name: 'you-one-photo', scenario: 'onePhoto' },
  { name: 'you-pair', isMainState: true, scenario: 'photos' },
  { name: 'you-all-views', scenario: 'manyPhotos', arrange: (page) => pressButtons(page, /^All$/) },
  {
    name: 'you-choose-date',
    isMainState: true,
    scenario: 'manyPhotos',
    arrange: (page) => pressButtons(page, 'All dates', /^2020$/),
  },
  { name: 'you-camera-denied', scenario: 'cameraDenied' },
  { name: 'you-unsaved-draft', scenario: 'onePhoto,photoDraft' },
  { name: 'you-missing-file', scenario: 'missingPhoto' },
  {
    name: 'camera',
    isMainState: true,
    scenario: 'photos',
    arrange: (page) => pressButtons(page, 'Add photo'),
  },
  {
    name: 'camera-set',
    scenario: 'empty',
    arrange: (page) => pressButtons(page, 'Add photo', 'Full set'),
  },
  {
    name: 'camera-set-timer',
    scenario: 'empty',
    arrange: (page) =>
      pressButtons(page, 'Add photo', 'Full set', 'Skip', '3 s timer', 'Take photo'),
  },
  {
    name: 'camera-failure',
    scenario: 'cameraFailure',
    arrange: (page) => pressButtons(page, 'Add photo'),
  },
  {
    name: 'camera-denied',
    scenario: 'empty',
    async arrange(page) {
      await pressButtons(page, 'Add photo', 'Take photo');
      await page.evaluate(() => (previewContext.cameraPermission.status = 'denied'));
      await pressButton(page, 'Retake');
      await waitForText(page, 'Camera access is off');
    },
  },
  {
    name: 'import-progress',
    scenario: 'mixedLibrary',
    async arrange(page) {
      await page.evaluate(() => {
        previewContext.imageProcessor.renderJpeg = () => new Promise(() => undefined);
      });
      await pressButton(page, 'Choose from library');
      await waitForText(page, 'Adding photo 1 of 5');
    },
  },
  {
    name: 'confirm',
    isMainState: true,
    scenario: 'empty',
    async arrange(page) {
      await pressButtons(page, 'Add photo', 'Take photo');
      await waitForText(page, 'New photo');
    },
  },
  {
    name: 'confirm-no-date',
    scenario: 'photoDraft',
    arrange: (page) => pressButtons(page, 'Review and save'),
  },
  {
    name: 'confirm-blurry',
    scenario: 'empty',
    async arrange(page) {
      const buffer = await sharp(getSamplePhoto('front').bytes).blur(10).jpeg().toBuffer();
      await choosePhotoFiles(page, [{ name: 'blurry.jpg', mimeType: 'image/jpeg', buffer }]);
      await waitForText(page, 'This photo looks blurry');
    },
  },
  {
    name: 'confirm-import-failures',
    isMainState: true,
    scenario: 'mixedLibrary',
    async arrange(page) {
      await pressButton(page, 'Choose from library');
      await waitForText(page, '3 new photos');
    },
  },
  {
    name: 'confirm-leave',
    scenario: 'photoDraft',
    arrange: (page) => pressButtons(page, 'Review and save', 'Back'),
  },
  {
    name: 'crop',
    isMainState: true,
    scenario: 'photoDraft',
    arrange: (page) => pressButtons(page, 'Review and save', 'Crop', 'Tighter', 'Tighter'),
  },
  {
    name: 'detail',
    isMainState: true,
    scenario: 'photos',
    arrange: (page) => pressButtons(page, LATEST_PHOTO),
  },
  {
    name: 'detail-missing-file',
    scenario: 'missingPhoto',
    arrange: (page) => pressButtons(page, LATEST_PHOTO),
  },
  {
    name: 'detail-delete',
    scenario: 'photos',
    arrange: (page) => pressButtons(page, LATEST_PHOTO, 'Delete photo'),
  },
  {
    name: 'edit',
    isMainState: true,
    scenario: 'photos',
    arrange: (page) => pressButtons(page, LATEST_PHOTO, 'Edit note'),
  },
  {
    name: 'viewer',
    isMainState: true,
    scenario: 'photos',
    arrange: (page) => pressButtons(page, LATEST_PHOTO, 'Zoom'),
  },
];
