import { createCareContext } from '../../../test/createCareContext';

let context;

function startSessionFor(seconds) {
  context.careTimer.startSession();
  jest.advanceTimersByTime(seconds * 1000);
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2026, 4, 1, 8) });
  context = await createCareContext();
});

afterEach(() => jest.useRealTimers());

test('a sound and a vibration mark each quadrant change and the end', () => {
  startSessionFor(200);

  expect(context.cuePlayer.playedCues).toEqual([...Array(3).fill('quadrantChange'), 'timerEnd']);
  expect(context.haptics.playedPatterns).toEqual([...Array(3).fill('impact'), 'success']);
});

test('muting keeps the vibration', () => {
  context.settings.update({ isCueSoundOn: false });

  startSessionFor(30);

  expect(context.cuePlayer.playedCues).toEqual([]);
  expect(context.haptics.playedPatterns).toEqual(['impact']);
});

test('the screen stays awake while the timer runs', () => {
  startSessionFor(5);

  expect(context.keepAwake.activeTags.size).toBe(1);
});

test('the screen may sleep while the timer is paused', () => {
  startSessionFor(5);

  context.careTimer.pauseSession();

  expect(context.keepAwake.activeTags.size).toBe(0);
});

test.each([
  ['cuePlayer', 'playCue'],
  ['keepAwake', 'activate'],
  ['keepAwake', 'deactivate'],
  ['keyValueStore', 'setString'],
])('a failure of %s.%s does not affect the session', async (service, method) => {
  jest.spyOn(context[service], method).mockImplementation(() => {
    throw new Error('Native failure');
  });

  expect(await context.runSession(120)).toMatchObject({ status: 'completed' });
});
