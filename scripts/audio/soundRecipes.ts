import type { SoundName } from '@/core/session/sounds';

import { DRUMS } from './drums';
import { getNoteFrequencyHz, type Voice, type Waveform } from './synthesizer';

function createGlide(
  waveform: Waveform,
  frequencyHz: number,
  endFrequencyHz: number,
  durationSec: number,
  overrides: Partial<Voice> = {},
): Voice {
  return { waveform, frequencyHz, endFrequencyHz, durationSec, startSec: 0, ...overrides };
}

function createChime(midiNotes: number[], stepSec: number, tailSec: number): Voice[] {
  return midiNotes.flatMap((note, index) => {
    const frequencyHz = getNoteFrequencyHz(note);
    const timing = {
      startSec: index * stepSec,
      durationSec: index === midiNotes.length - 1 ? tailSec : 2 * stepSec,
    };
    return [
      { waveform: 'triangle', frequencyHz, ...timing },
      { waveform: 'sine', frequencyHz: 2 * frequencyHz, gain: 0.35, decayPower: 4, ...timing },
    ];
  });
}

function createImpact(frequencyHz: number, durationSec: number, noiseGain: number): Voice[] {
  return [
    createGlide('sine', frequencyHz, frequencyHz * 0.55, durationSec, { decayPower: 3 }),
    createGlide('noise', 6000, 2000, durationSec / 2, { gain: noiseGain, decayPower: 5 }),
  ];
}

export const SOUND_RECIPES: Record<SoundName, Voice[]> = {
  countdown: createChime([76], 0, 0.2),
  go: createChime([83, 88], 0.04, 0.5),
  finish: createChime([79, 76, 79, 84], 0.11, 0.7),
  record: createChime([72, 76, 79, 84, 79, 84, 88], 0.09, 0.8),
  milestone: createChime([79, 84, 88, 91], 0.06, 0.45),
  jump: [createGlide('sine', 620, 1050, 0.07), createGlide('triangle', 1240, 2100, 0.04, { gain: 0.3 })],
  step: createImpact(420, 0.05, 0.5),
  hit: createChime([81], 0, 0.16),
  perfect: createChime([84, 91], 0.05, 0.3),
  miss: [createGlide('square', 290, 170, 0.24, { cutoffHz: 900 })],
  combo: createChime([81, 85, 88], 0.05, 0.25),
  powerUp: [
    createGlide('square', 300, 1500, 0.4, { cutoffHz: 3000, decayPower: 1 }),
    ...createChime([76, 83, 88], 0.1, 0.3),
  ],
  levelUp: createChime([67, 72, 76, 79, 84], 0.08, 0.6),
  loseLife: createChime([72, 68, 65, 60], 0.12, 0.45),
  slice: [
    createGlide('noise', 9000, 2500, 0.14, { attackSec: 0.015 }),
    createGlide('sine', 700, 260, 0.1, { startSec: 0.03, gain: 0.6 }),
  ],
  explosion: [createGlide('noise', 2400, 120, 0.8, { cutoffHz: 2200 }), createGlide('sine', 160, 40, 0.5)],
  freeze: [
    ...createChime([100, 96, 93, 88, 96], 0.05, 0.5),
    createGlide('noise', 14_000, 9000, 0.5, { gain: 0.15 }),
  ],
  dot: [createGlide('triangle', 880, 1320, 0.05)],
  swing: [createGlide('noise', 1500, 5000, 0.2, { attackSec: 0.09, cutoffHz: 1800, decayPower: 1.2 })],
  racket: createImpact(760, 0.09, 0.9),
  paddle: createImpact(1500, 0.05, 0.3),
  bounce: createImpact(950, 0.06, 0.15),
  kick: createImpact(240, 0.16, 0.5),
  net: [createGlide('noise', 7000, 3500, 0.32, { attackSec: 0.05, cutoffHz: 4500 })],
  rim: [410, 663, 1130, 1790].map((frequencyHz) =>
    createGlide('sine', frequencyHz, frequencyHz, 0.4, { decayPower: 5 }),
  ),
  whistle: [2750, 2790].map((frequencyHz) =>
    createGlide('sine', frequencyHz, frequencyHz + 60, 0.45, { attackSec: 0.02, decayPower: 0.3 }),
  ),
  cheer: [
    createGlide('noise', 2600, 3400, 1.4, { attackSec: 0.25, cutoffHz: 1700, decayPower: 1.2 }),
    createGlide('sine', 1700, 2500, 0.35, { startSec: 0.3, attackSec: 0.1, gain: 0.2 }),
    ...createChime([72, 79, 84], 0.08, 0.5).map((voice) => ({ ...voice, gain: 0.25 })),
  ],
  groan: [230, 247, 277, 311].map((frequencyHz) =>
    createGlide('sawtooth', frequencyHz, frequencyHz * 0.68, 0.8, {
      attackSec: 0.15,
      cutoffHz: 600,
      decayPower: 1,
    }),
  ),
  splash: [
    createGlide('noise', 5000, 1400, 0.3, { attackSec: 0.02, cutoffHz: 3000 }),
    createGlide('sine', 320, 900, 0.1, { startSec: 0.05, gain: 0.35 }),
  ],
  skate: [
    createGlide('noise', 12_000, 6000, 0.26, { attackSec: 0.04 }),
    createGlide('sine', 3200, 2700, 0.18, { gain: 0.06 }),
  ],
  sweep: [createGlide('noise', 4000, 7000, 0.13, { attackSec: 0.05, cutoffHz: 3500, decayPower: 1 })],
  stone: [...createImpact(330, 0.18, 0.7), createGlide('sine', 1240, 1200, 0.08, { gain: 0.4 })],
  club: createImpact(2100, 0.07, 1),
  hole: [0, 0.09, 0.15, 0.19].map((startSec) =>
    createGlide('sine', 720, 520, 0.07, { startSec, gain: 1 - 3 * startSec }),
  ),
  crash: [createGlide('noise', 3500, 500, 0.35), ...createImpact(200, 0.25, 0)],
  clap: [...DRUMS.clap, ...DRUMS.openHat],
  shaker: DRUMS.shaker,
};
