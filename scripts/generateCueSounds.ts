/** Synthesizes the care timer's cues. Run from the repository root; the output is committed. */
import { writeFileSync } from 'node:fs';

const OUTPUT_DIRECTORY = 'apps/mobile/assets/sounds';
const SAMPLE_RATE_HZ = 22_050;
const NOTE_INTERVAL_SEC = 0.14;
const NOTE_DURATION_SEC = 0.7;
const ATTACK_DURATION_SEC = 0.005;
const PEAK_AMPLITUDE = 0.9 * 0x7fff;

/** High notes, which stay audible over running water and an electric toothbrush. */
const frequenciesByCue = {
  quadrantChange: [880, 1174.66],
  timerEnd: [880, 1108.73, 1318.51, 1760],
};

/** A bell tone: the fundamental and a quieter octave, with exponential decay. */
function getNoteAmplitude(frequencyHz: number, timeSec: number): number {
  if (timeSec < 0) return 0;
  const envelope = Math.min(timeSec / ATTACK_DURATION_SEC, 1) * Math.exp(-8 * timeSec);
  const phase = 2 * Math.PI * frequencyHz * timeSec;
  return envelope * (Math.sin(phase) + 0.25 * Math.sin(2 * phase));
}

function synthesizeArpeggio(frequenciesHz: number[]): Int16Array {
  const durationSec = (frequenciesHz.length - 1) * NOTE_INTERVAL_SEC + NOTE_DURATION_SEC;
  const amplitudes = Array.from({ length: Math.round(durationSec * SAMPLE_RATE_HZ) }, (_, index) =>
    frequenciesHz.reduce(
      (sum, frequencyHz, noteIndex) =>
        sum + getNoteAmplitude(frequencyHz, index / SAMPLE_RATE_HZ - noteIndex * NOTE_INTERVAL_SEC),
      0,
    ),
  );
  const peak = Math.max(...amplitudes.map(Math.abs));
  return Int16Array.from(amplitudes, (amplitude) => (amplitude / peak) * PEAK_AMPLITUDE);
}

function encodeMonoWav(samples: Int16Array): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(36 + samples.byteLength, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(SAMPLE_RATE_HZ * 2, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(samples.byteLength, 40);
  return Buffer.concat([header, Buffer.from(samples.buffer)]);
}

for (const [cue, frequenciesHz] of Object.entries(frequenciesByCue)) {
  writeFileSync(`${OUTPUT_DIRECTORY}/${cue}.wav`, encodeMonoWav(synthesizeArpeggio(frequenciesHz)));
}
