import { createRange, sumBy } from '../../src/domain/collections.js';

export const SAMPLE_RATE = 22_050;

const PEAK_AMPLITUDE = 0.6 * 2 ** 15;
const ATTACK_SECONDS = 0.005;
const DECAY_EXPONENT = 3;
/** Relative amplitudes of the first three harmonics. */
const HARMONIC_GAINS = [1, 0.3, 0.1];
/** In hertz. */
const FREQUENCIES = {
  C5: 523.25,
  E5: 659.26,
  G5: 783.99,
  A5: 880,
  C6: 1046.5,
  D6: 1174.66,
  E6: 1318.51,
  G6: 1567.98,
};

/** The envelope is 0 at both ends of a note, which prevents clicks. */
function getNoteAmplitude({ frequency, startSeconds, durationSeconds }, seconds) {
  const elapsedSeconds = seconds - startSeconds;
  if (elapsedSeconds < 0 || elapsedSeconds > durationSeconds) return 0;
  const attack = Math.min(1, elapsedSeconds / ATTACK_SECONDS);
  const decay = (1 - elapsedSeconds / durationSeconds) ** DECAY_EXPONENT;
  const phase = 2 * Math.PI * frequency * elapsedSeconds;
  return (
    attack *
    decay *
    sumBy(HARMONIC_GAINS.map((gain, index) => gain * Math.sin(phase * (index + 1))))
  );
}

/** Starts a note every `stepSeconds`. All notes fade out together at `totalSeconds`. */
function synthesizeArpeggio({ noteNames, stepSeconds, totalSeconds }) {
  const notes = noteNames.map((noteName, index) => ({
    frequency: FREQUENCIES[noteName],
    startSeconds: index * stepSeconds,
    durationSeconds: totalSeconds - index * stepSeconds,
  }));
  const amplitudes = createRange(Math.round(totalSeconds * SAMPLE_RATE)).map((sampleIndex) =>
    sumBy(notes, (note) => getNoteAmplitude(note, sampleIndex / SAMPLE_RATE)),
  );
  const gain = PEAK_AMPLITUDE / Math.max(...amplitudes.map(Math.abs));
  return Int16Array.from(amplitudes, (amplitude) => Math.round(amplitude * gain));
}

/** Mono 16-bit samples at `SAMPLE_RATE`, keyed by file name. */
export const sounds = {
  correct: synthesizeArpeggio({ noteNames: ['C6', 'G6'], stepSeconds: 0.08, totalSeconds: 0.4 }),
  power_up: synthesizeArpeggio({
    noteNames: ['G5', 'A5', 'C6', 'D6', 'E6', 'G6'],
    stepSeconds: 0.04,
    totalSeconds: 0.5,
  }),
  quiz_complete: synthesizeArpeggio({
    noteNames: ['C5', 'E5', 'G5', 'C6', 'E6'],
    stepSeconds: 0.11,
    totalSeconds: 1.15,
  }),
};
