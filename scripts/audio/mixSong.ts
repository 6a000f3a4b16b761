import type { Track } from '@/core/activities/party/tracks';

import { arrangeSong, type Song, type StemName } from './arrangeSong';
import { mixVoices } from './synthesizer';

export const MUSIC_SAMPLE_RATE_HZ = 44_100;
export const MUSIC_CHANNEL_COUNT = 2;
const TAIL_DURATION_SEC = 1;
const PEAK_LEVEL = 0.85;
const SILENCE_LEVEL = 0.001;
const ECHO_FEEDBACK = 0.3;
const REVERB_FEEDBACK = 0.72;
/** Both delay tables are indexed by channel. */
const ECHO_DELAYS_BEATS = [1, 2];
const REVERB_DELAYS_MS = [
  [29.7, 37.1, 43.7, 53.3],
  [31.3, 41.1, 47.3, 56.9],
];

/** `level` is the RMS while the stem sounds, `pan` is in [-1, 1], and `echo` and `reverb` are send gains. */
const STEM_MIX: Record<StemName, Record<'level' | 'pan' | 'echo' | 'reverb', number>> = {
  drums: { level: 0.17, pan: 0, echo: 0, reverb: 0.012 },
  bass: { level: 0.13, pan: 0, echo: 0, reverb: 0 },
  chords: { level: 0.07, pan: -0.4, echo: 0.08, reverb: 0.06 },
  pad: { level: 0.035, pan: 0.4, echo: 0, reverb: 0.12 },
  verseLead: { level: 0.115, pan: 0.1, echo: 0.15, reverb: 0.05 },
  chorusLead: { level: 0.135, pan: 0, echo: 0.13, reverb: 0.05 },
  bells: { level: 0.03, pan: 0.5, echo: 0.25, reverb: 0.08 },
};

function measureActiveLevel(samples: Float32Array): number {
  let [energy, activeCount] = [0, 0];
  for (let index = 0; index < samples.length; index++) {
    energy += samples[index] ** 2;
    if (Math.abs(samples[index]) > SILENCE_LEVEL) activeCount += 1;
  }
  return Math.sqrt(energy / activeCount);
}

function addSamples(output: Float32Array, input: Float32Array, gain: number): void {
  for (let index = 0; index < output.length; index++) output[index] += input[index] * gain;
}

function addRepeats(output: Float32Array, input: Float32Array, delayMs: number, feedback: number): void {
  const delayLine = new Float32Array(Math.round((delayMs * MUSIC_SAMPLE_RATE_HZ) / 1000));
  for (let index = 0; index < output.length; index++) {
    const slot = index % delayLine.length;
    output[index] += delayLine[slot];
    delayLine[slot] = input[index] + delayLine[slot] * feedback;
  }
}

/** Returns interleaved stereo samples. */
export function mixSong(song: Song, track: Track): Float32Array {
  const bars = arrangeSong(song, track);
  const stems = Object.entries(STEM_MIX).map(([name, mix]) => {
    const voices = bars.flatMap((bar) => bar[name as StemName] ?? []);
    const samples = mixVoices(voices, track.durationMs / 1000 + TAIL_DURATION_SEC, MUSIC_SAMPLE_RATE_HZ);
    return { ...mix, samples, gain: mix.level / measureActiveLevel(samples) };
  });
  const frameCount = stems[0].samples.length;
  const output = new Float32Array(frameCount * MUSIC_CHANNEL_COUNT);
  for (let channel = 0; channel < MUSIC_CHANNEL_COUNT; channel++) {
    const [mainBus, echoBus, reverbBus] = Array.from({ length: 3 }, () => new Float32Array(frameCount));
    for (const { samples, gain, pan, echo, reverb } of stems) {
      addSamples(mainBus, samples, gain * Math.sqrt(channel === 0 ? 1 - pan : 1 + pan));
      addSamples(echoBus, samples, gain * echo);
      addSamples(reverbBus, samples, gain * reverb);
    }
    addRepeats(mainBus, echoBus, ECHO_DELAYS_BEATS[channel] * track.beatMs, ECHO_FEEDBACK);
    for (const delayMs of REVERB_DELAYS_MS[channel]) addRepeats(mainBus, reverbBus, delayMs, REVERB_FEEDBACK);
    for (let index = 0; index < frameCount; index++)
      output[index * MUSIC_CHANNEL_COUNT + channel] = PEAK_LEVEL * Math.tanh(mainBus[index]);
  }
  return output;
}
