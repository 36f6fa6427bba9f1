import { createAudioPlayer, setAudioModeAsync, type AudioPlayer } from 'expo-audio';
import quadrantChangeSound from '../../assets/sounds/quadrantChange.wav';
import timerEndSound from '../../assets/sounds/timerEnd.wav';
import type { Cue, CuePlayer } from '../services/cuePlayer';

const soundByCue: Record<Cue, number> = {
  quadrantChange: quadrantChangeSound,
  timerEnd: timerEndSound,
};

export function createCuePlayerAdapter(): CuePlayer {
  const playerByCue: Partial<Record<Cue, AudioPlayer>> = {};

  return {
    async playCue(cue) {
      // Cues have their own mute button, so they ignore the silent switch as a kitchen timer does.
      await setAudioModeAsync({ interruptionMode: 'mixWithOthers', playsInSilentMode: true });
      const player = (playerByCue[cue] ??= createAudioPlayer(soundByCue[cue]));
      // A player stays at the end of its sound after playback.
      if (player.currentTime > 0) await player.seekTo(0);
      player.play();
    },
  };
}
