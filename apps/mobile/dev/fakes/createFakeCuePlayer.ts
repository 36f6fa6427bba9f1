import type { Cue, CuePlayer } from '../../src/services/cuePlayer';

export interface FakeCuePlayer extends CuePlayer {
  playedCues: Cue[];
}

export function createFakeCuePlayer(): FakeCuePlayer {
  const playedCues: Cue[] = [];
  return {
    playedCues,
    playCue(cue) {
      playedCues.push(cue);
      return Promise.resolve();
    },
  };
}
