import { BEATS_PER_BAR } from '@/core/activities/party/tracks';

export interface Chord {
  /** Of the root; C is 0. */
  pitchClass: number;
  /** In semitones above the root. */
  intervals: number[];
}

interface Step {
  token: string;
  startBeat: number;
  endBeat: number;
}

const CHORD_INTERVALS: Partial<Record<string, number[]>> = {
  '': [0, 4, 7],
  m: [0, 3, 7],
  7: [0, 4, 7, 10],
  m7: [0, 3, 7, 10],
  maj7: [0, 4, 7, 11],
};

function splitPitchClass(symbol: string): [pitchClass: number, suffix: string] {
  const match = /^([A-G])([#b]?)(.*)$/.exec(symbol);
  if (!match) throw new Error(`"${symbol}" does not start with a note name.`);
  const [, letter, accidental, suffix] = match;
  return ['C D EF G A B'.indexOf(letter) + Number(accidental === '#') - Number(accidental === 'b'), suffix];
}

/** Returns the MIDI note of a symbol such as `F#5`. */
export function parsePitch(symbol: string): number {
  const [pitchClass, octave] = splitPitchClass(symbol);
  return pitchClass + 12 * (Number(octave) + 1);
}

export function parseChord(symbol: string): Chord {
  const [pitchClass, quality] = splitPitchClass(symbol);
  const intervals = CHORD_INTERVALS[quality];
  if (!intervals) throw new Error(`Chord "${symbol}" has an unknown quality.`);
  return { pitchClass, intervals };
}

/** Divides a bar evenly among its words, or else its characters. `.` is a rest, and `-` extends the last step. */
export function parseBar(pattern: string): Step[] {
  const tokens = pattern.split(pattern.includes(' ') ? ' ' : '');
  if (tokens.length % BEATS_PER_BAR !== 0)
    throw new Error(`Bar "${pattern}" has ${tokens.length} steps; expected a multiple of ${BEATS_PER_BAR}.`);
  const stepBeats = BEATS_PER_BAR / tokens.length;
  const steps: Step[] = [];
  tokens.forEach((token, index) => {
    if (token === '-') steps[steps.length - 1].endBeat += stepBeats;
    else steps.push({ token, startBeat: index * stepBeats, endBeat: (index + 1) * stepBeats });
  });
  return steps.filter(({ token }) => token !== '.');
}
