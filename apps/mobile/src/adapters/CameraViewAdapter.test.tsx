import { fireEvent, render, screen } from '@testing-library/react-native';

import { CameraViewAdapter } from './CameraViewAdapter';

jest.mock('expo-camera', () => ({ CameraView: 'ExpoCameraView' }));

function renderCamera(props) {
  render(<CameraViewAdapter ref={null} facing="front" isFlashOn={false} {...props} />);
  return screen.root;
}

test.each([
  ['front', true, 'screen'],
  ['back', true, 'on'],
  ['back', false, 'off'],
])('facing %s with isFlashOn %p uses the flash mode %s', (facing, isFlashOn, flash) => {
  expect(renderCamera({ facing, isFlashOn })).toHaveProp('flash', flash);
});

test('pictures from the front camera are not mirrored', () => {
  expect(renderCamera({ facing: 'front' })).toHaveProp('mirror', false);
});

test('a mount error is reported with its native message', () => {
  const onError = jest.fn();

  fireEvent(renderCamera({ onError }), 'mountError', { message: 'in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera failed to start: in use'));
});
