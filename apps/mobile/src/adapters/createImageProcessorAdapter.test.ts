import { ImageManipulator } from 'expo-image-manipulator';

import { ImageDecodeError } from '../services/imageProcessor';
import { createImageProcessorAdapter } from './createImageProcessorAdapter';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const photoOptions = { maxLongEdge: 3072, quality: 0.9 };

/** Mocks a file that the native loader decodes to an upright 3024 by 4032 image. */
function mockManipulator() {
  const operations = [];
  const image = {
    width: 3024,
    height: 4032,
    saveAsync: jest.fn(async () => ({ uri: 'file:///cache/out.jpg', width: 2304, height: 3072 })),
    release: jest.fn(),
  };
  const context = { renderAsync: jest.fn(async () => image), release: jest.fn() };
  for (const name of ['crop', 'rotate', 'flip', 'resize']) {
    context[name] = (argument) => {
      operations.push([name, argument]);
      return context;
    };
  }
  ImageManipulator.manipulate.mockReturnValue(context);
  return { operations, image, context };
}

test('adds no rotation to an image that the loader has already made upright', async () => {
  const { operations } = mockManipulator();

  await createImageProcessorAdapter().renderJpeg('file:///rotated.heic', photoOptions);

  expect(operations).toEqual([['resize', { width: 2304, height: 3072 }]]);
});

test('always encodes a new JPEG, which drops the metadata', async () => {
  const { image } = mockManipulator();

  const result = await createImageProcessorAdapter().renderJpeg('file:///a.jpg', photoOptions);

  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.9 });
  expect(result.uri).toBe('file:///cache/out.jpg');
});

test('crops, rotates, flips and then resizes', async () => {
  const { operations } = mockManipulator();

  await createImageProcessorAdapter().renderJpeg('file:///a.jpg', {
    crop: { x: 10, y: 20, width: 2000, height: 1000 },
    rotationDegrees: 90,
    isFlippedHorizontally: true,
    maxLongEdge: 1000,
    quality: 0.8,
  });

  expect(operations).toEqual([
    ['crop', { originX: 10, originY: 20, width: 2000, height: 1000 }],
    ['rotate', 90],
    ['flip', 'horizontal'],
    ['resize', { width: 500, height: 1000 }],
  ]);
});

test('no resize step shrinks the image by more than half', async () => {
  const { operations } = mockManipulator();

  await createImageProcessorAdapter().renderJpeg('file:///a.jpg', {
    maxLongEdge: 256,
    quality: 0.9,
  });

  expect(operations.map(([, size]) => size.height)).toEqual([2048, 1024, 512, 256]);
});

test('a file that does not load rejects with ImageDecodeError', async () => {
  const { context } = mockManipulator();
  context.renderAsync.mockRejectedValue(new Error('Loading bitmap failed'));

  const result = createImageProcessorAdapter().renderJpeg('file:///a.txt', photoOptions);

  await expect(result).rejects.toBeInstanceOf(ImageDecodeError);
});

test('a failed write keeps its own error', async () => {
  const { image } = mockManipulator();
  const writeError = new Error('ENOSPC');
  image.saveAsync.mockRejectedValue(writeError);

  const result = createImageProcessorAdapter().renderJpeg('file:///a.jpg', photoOptions);

  await expect(result).rejects.toBe(writeError);
});

test('a failed write releases both bitmaps', async () => {
  const { image } = mockManipulator();
  image.saveAsync.mockRejectedValue(new Error('ENOSPC'));

  await Promise.allSettled([
    createImageProcessorAdapter().renderJpeg('file:///a.jpg', photoOptions),
  ]);

  expect(image.release).toHaveBeenCalledTimes(2);
});
