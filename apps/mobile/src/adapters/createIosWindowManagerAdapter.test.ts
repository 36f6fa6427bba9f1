import { createIosWindowManagerAdapter } from './createIosWindowManagerAdapter';

const mockModule = {
  getWindowStates: () => ({ left: 'active', right: 'background' }),
  addListener: jest.fn(),
};
jest.mock('expo', () => ({ requireNativeModule: () => mockModule }));

test('each window has its own state', () => {
  const { getWindowState } = createIosWindowManagerAdapter();

  expect(['left', 'right'].map(getWindowState)).toEqual(['active', 'background']);
});

test('an unknown window is closed', () => {
  const { getWindowState } = createIosWindowManagerAdapter();

  expect(getWindowState('other')).toBe('closed');
});

test('a scene event reaches the subscriber with its window id', () => {
  const listener = jest.fn();
  createIosWindowManagerAdapter().subscribe(listener);
  const [, emitEvent] = mockModule.addListener.mock.calls[0];

  emitEvent({ windowId: 'right', state: 'inactive' });

  expect(listener).toHaveBeenCalledWith('right', 'inactive');
});
