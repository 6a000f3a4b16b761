import { getNoteFrequencyHz, type Voice } from './synthesizer';

/** A voice relative to a note. Without `durationSec` it lasts as long as the note. */
interface Layer extends Omit<Voice, 'startSec' | 'durationSec' | 'frequencyHz'> {
  durationSec?: number;
  frequencyRatio?: number;
}

const SUSTAINED = { decayPower: 0.25, releaseSec: 0.03 };

function detuneLayer(layer: Layer): Layer[] {
  return [
    { ...layer, frequencyRatio: 0.998 },
    { ...layer, frequencyRatio: 1.004, gain: 0.6 },
  ];
}

const INSTRUMENTS = {
  steelDrum: [
    { waveform: 'sine', durationSec: 0.75, decayPower: 3, modulation: { ratio: 2, depthCycles: 0.16 } },
    { waveform: 'sine', durationSec: 0.55, frequencyRatio: 2.006, gain: 0.5, attackSec: 0.02 },
  ],
  zither: [
    { waveform: 'sawtooth', durationSec: 0.9, decayPower: 4, cutoffHz: 7000, endCutoffHz: 500 },
    { waveform: 'triangle', durationSec: 1.1, decayPower: 3, gain: 0.4, vibratoDepth: 0.008 },
  ],
  flute: [
    { waveform: 'triangle', ...SUSTAINED, attackSec: 0.025, vibratoDepth: 0.009 },
    { waveform: 'sine', ...SUSTAINED, attackSec: 0.04, vibratoDepth: 0.009, frequencyRatio: 2, gain: 0.25 },
  ],
  brass: detuneLayer({
    waveform: 'sawtooth',
    ...SUSTAINED,
    attackSec: 0.012,
    cutoffHz: 5000,
    endCutoffHz: 1800,
  }),
  clarinet: [
    {
      waveform: 'square',
      ...SUSTAINED,
      attackSec: 0.015,
      cutoffHz: 3000,
      endCutoffHz: 1800,
      vibratoDepth: 0.01,
    },
  ],
  strings: detuneLayer({
    waveform: 'sawtooth',
    ...SUSTAINED,
    attackSec: 0.025,
    cutoffHz: 4500,
    endCutoffHz: 3500,
    vibratoDepth: 0.006,
  }),
  pad: detuneLayer({ waveform: 'sawtooth', ...SUSTAINED, attackSec: 0.2, cutoffHz: 900, endCutoffHz: 1800 }),
  chipLead: [{ waveform: 'square', ...SUSTAINED, cutoffHz: 6000, vibratoDepth: 0.012 }],
  chipPluck: [{ waveform: 'square', decayPower: 0.9, cutoffHz: 4500 }],
  electricPiano: [
    { waveform: 'sine', decayPower: 0.9, releaseSec: 0.02, modulation: { ratio: 1, depthCycles: 0.28 } },
    { waveform: 'sine', durationSec: 0.12, frequencyRatio: 4, gain: 0.15 },
  ],
  organ: [1, 2, 3, 4].map((frequencyRatio): Layer => ({
    waveform: 'sine',
    ...SUSTAINED,
    frequencyRatio,
    gain: 1 / frequencyRatio,
  })),
  clavinet: [{ waveform: 'sawtooth', decayPower: 1, cutoffHz: 6000, endCutoffHz: 900, highPassHz: 350 }],
  bell: [{ waveform: 'sine', durationSec: 0.5, decayPower: 4, modulation: { ratio: 3, depthCycles: 0.1 } }],
  roundBass: [
    { waveform: 'sine', decayPower: 0.7, releaseSec: 0.02, modulation: { ratio: 1, depthCycles: 0.2 } },
    { waveform: 'triangle', decayPower: 1.5, frequencyRatio: 2, gain: 0.4 },
  ],
  synthBass: [
    { waveform: 'sawtooth', ...SUSTAINED, cutoffHz: 2600, endCutoffHz: 350 },
    { waveform: 'square', ...SUSTAINED, cutoffHz: 300, frequencyRatio: 2, gain: 0.2 },
  ],
  chipBass: [
    { waveform: 'triangle', ...SUSTAINED },
    { waveform: 'square', ...SUSTAINED, cutoffHz: 1200, gain: 0.5 },
  ],
} satisfies Record<string, Layer[]>;

export type InstrumentName = keyof typeof INSTRUMENTS;

export function createNoteVoices(
  instrument: InstrumentName,
  midiNote: number,
  startSec: number,
  durationSec: number,
): Voice[] {
  return INSTRUMENTS[instrument].map(({ frequencyRatio = 1, ...layer }: Layer) => ({
    startSec,
    durationSec,
    frequencyHz: frequencyRatio * getNoteFrequencyHz(midiNote),
    ...layer,
  }));
}
