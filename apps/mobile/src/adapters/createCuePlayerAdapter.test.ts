import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createCuePlayerAdapter } from './createCuePlayerAdapter';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

test('mixes a cue over other audio', async () => {
  createAudioPlayer.mockReturnValue({ currentTime: 0, play: jest.fn() });

  await createCuePlayerAdapter().playCue('timerEnd');

  expect(setAudioModeAsync).toHaveBeenCalledWith(
    expect.objectContaining({ interruptionMode: 'mixWithOthers' }),
  );
});

test('plays a repeated cue from its start', async () => {
  const startPositions = [];
  const player = {
    currentTime: 0,
    seekTo: async (position) => (player.currentTime = position),
    play() {
      startPositions.push(player.currentTime);
      player.currentTime = 0.84;
    },
  };
  createAudioPlayer.mockReturnValue(player);
  const adapter = createCuePlayerAdapter();

  await adapter.playCue('quadrantChange');
  await adapter.playCue('quadrantChange');

  expect(startPositions).toEqual([0, 0]);
});
