import type { Voice } from './synthesizer';

function createNoise(
  durationSec: number,
  highPassHz: number,
  gain: number,
  overrides: Partial<Voice> = {},
): Voice {
  const filter = { highPassHz, cutoffHz: 14_000 };
  return {
    waveform: 'noise',
    frequencyHz: 16_000,
    startSec: 0,
    durationSec,
    gain,
    decayPower: 3,
    ...filter,
    ...overrides,
  };
}

function createTone(frequencyHz: number, endFrequencyHz: number, durationSec: number, gain: number): Voice {
  return { waveform: 'sine', frequencyHz, endFrequencyHz, startSec: 0, durationSec, gain, attackSec: 0.001 };
}

const CLAP_FILTER = { cutoffHz: 4500, endCutoffHz: 2500 };

export const DRUMS = {
  kick: [createTone(220, 55, 0.05, 0.8), createTone(72, 44, 0.22, 0.9), createNoise(0.012, 2000, 0.3)],
  snare: [createTone(240, 170, 0.09, 0.5), createNoise(0.19, 1100, 1, { cutoffHz: 7000 })],
  clap: [
    createNoise(0.014, 900, 1.3, CLAP_FILTER),
    createNoise(0.014, 900, 1.3, { ...CLAP_FILTER, startSec: 0.009 }),
    createNoise(0.17, 900, 1.5, { ...CLAP_FILTER, startSec: 0.018 }),
  ],
  rim: [createTone(1650, 1500, 0.03, 0.35), createTone(480, 440, 0.05, 0.4), createNoise(0.02, 2500, 0.3)],
  hat: [createNoise(0.05, 6500, 1.3)],
  openHat: [createNoise(0.22, 6000, 0.9)],
  shaker: [createNoise(0.08, 5000, 0.7, { attackSec: 0.012 })],
  conga: [createTone(340, 290, 0.13, 0.3)],
  tom: [createTone(150, 85, 0.28, 0.65), createNoise(0.03, 400, 0.2, { cutoffHz: 2500 })],
  woodblock: [createTone(1050, 1000, 0.05, 0.25)],
  crash: [createNoise(1.6, 4000, 0.5, { decayPower: 4 })],
};

export type DrumName = keyof typeof DRUMS;
