export type Cue = 'quadrantChange' | 'timerEnd';

export interface CuePlayer {
  /** Plays a short sound over other audio, without pausing it. */
  playCue(cue: Cue): Promise<void>;
}
