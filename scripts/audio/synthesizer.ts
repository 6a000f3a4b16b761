import { hashToFraction } from '@/core/math/random';

export const SAMPLE_RATE_HZ = 32_000;
const VIBRATO_RATE_HZ = 5.5;
const VIBRATO_ONSET_SEC = 0.3;

export type Waveform = 'sine' | 'triangle' | 'square' | 'sawtooth' | 'noise';

/** One oscillator with its filters and envelope. */
export interface Voice {
  waveform: Waveform;
  startSec: number;
  durationSec: number;
  frequencyHz: number;
  /** The pitch glides to this exponentially. */
  endFrequencyHz?: number;
  gain?: number;
  attackSec?: number;
  releaseSec?: number;
  /** The level is the remaining share of the duration, raised to this power. */
  decayPower?: number;
  /** The corner of a one-pole low-pass filter. */
  cutoffHz?: number;
  /** Sweeps the low-pass filter to this corner, and gives it a second pole. */
  endCutoffHz?: number;
  highPassHz?: number;
  /** As a share of the frequency. */
  vibratoDepth?: number;
  /** Phase modulation by a sine at `ratio` times the frequency. */
  modulation?: { ratio: number; depthCycles: number };
}

/** A sawtooth whose jump is smoothed against aliasing (PolyBLEP). Phases are in cycles. */
function sampleRamp(phase: number, phaseStep: number): number {
  const fraction = phase - Math.floor(phase);
  const ramp = 2 * fraction - 1;
  if (fraction < phaseStep) return ramp + (1 - fraction / phaseStep) ** 2;
  return fraction > 1 - phaseStep ? ramp - (1 - (1 - fraction) / phaseStep) ** 2 : ramp;
}

const WAVEFORMS = {
  sine: (phase) => Math.sin(2 * Math.PI * phase),
  triangle: (phase) => 4 * Math.abs(((phase + 0.75) % 1) - 0.5) - 1,
  square: (phase, phaseStep) => 0.6 * (sampleRamp(phase + 0.5, phaseStep) - sampleRamp(phase, phaseStep)),
  sawtooth: (phase, phaseStep) => 0.7 * sampleRamp(phase, phaseStep),
  noise: (phase) => 2 * hashToFraction(Math.floor(phase * 2)) - 1,
} satisfies Record<Waveform, (phase: number, phaseStep: number) => number>;

export function getNoteFrequencyHz(midiNote: number): number {
  return 440 * 2 ** ((midiNote - 69) / 12);
}

function mixVoice(samples: Float32Array, voice: Voice, sampleRateHz: number): void {
  const { frequencyHz, endFrequencyHz = frequencyHz, gain = 1, attackSec = 0.003, decayPower = 2 } = voice;
  const { durationSec, releaseSec = 0, cutoffHz = 9000, endCutoffHz, vibratoDepth, modulation } = voice;
  const getFilterWeight = (cornerHz: number): number =>
    1 - Math.exp((-2 * Math.PI * cornerHz) / sampleRateHz);
  const sampleWaveform = WAVEFORMS[voice.waveform];
  const startIndex = Math.round(voice.startSec * sampleRateHz);
  const sampleCount = Math.floor(durationSec * sampleRateHz);
  const glideRatio = (endFrequencyHz / frequencyHz) ** (1 / sampleCount);
  const highPassWeight = getFilterWeight(voice.highPassHz ?? 0);
  let lowPassWeight = getFilterWeight(cutoffHz);
  const sweepRatio = (getFilterWeight(endCutoffHz ?? cutoffHz) / lowPassWeight) ** (1 / sampleCount);
  let phaseStep = frequencyHz / sampleRateHz;
  let [phase, firstPole, secondPole, lowBand] = [0, 0, 0, 0];

  for (let index = 0; index < sampleCount; index++) {
    const timeSec = index / sampleRateHz;
    const decay = (1 - index / sampleCount) ** decayPower;
    const vibrato = vibratoDepth
      ? vibratoDepth * Math.min(1, timeSec / VIBRATO_ONSET_SEC) * WAVEFORMS.sine(VIBRATO_RATE_HZ * timeSec)
      : 0;
    phase += phaseStep * (1 + vibrato);
    const phaseOffset = modulation
      ? modulation.depthCycles * decay * WAVEFORMS.sine(modulation.ratio * phase)
      : 0;
    firstPole += (sampleWaveform(phase + phaseOffset, phaseStep) - firstPole) * lowPassWeight;
    secondPole += (firstPole - secondPole) * (endCutoffHz ? lowPassWeight : 1);
    lowBand += (secondPole - lowBand) * highPassWeight;
    const envelope = Math.min(1, timeSec / attackSec, (durationSec - timeSec) / releaseSec) * decay;
    samples[startIndex + index] += (secondPole - lowBand) * envelope * gain;
    phaseStep *= glideRatio;
    lowPassWeight *= sweepRatio;
  }
}

export function mixVoices(voices: readonly Voice[], durationSec: number, sampleRateHz: number): Float32Array {
  const samples = new Float32Array(Math.ceil(durationSec * sampleRateHz) + 1);
  for (const voice of voices) mixVoice(samples, voice, sampleRateHz);
  return samples;
}

/** Returns one sound at `SAMPLE_RATE_HZ`, normalised to `peakLevel`. */
export function renderVoices(voices: readonly Voice[], peakLevel: number): Float32Array {
  const durationSec = Math.max(...voices.map((voice) => voice.startSec + voice.durationSec));
  const samples = mixVoices(voices, durationSec, SAMPLE_RATE_HZ);
  const peak = samples.reduce((maximum, sample) => Math.max(maximum, Math.abs(sample)), 0);
  return samples.map((sample) => (sample * peakLevel) / peak);
}
