import {
  BEATS_PER_BAR,
  type DanceSectionKind,
  type Section,
  type SectionKind,
  type Track,
} from '@/core/activities/party/tracks';

import { DRUMS, type DrumName } from './drums';
import { createNoteVoices, type InstrumentName } from './instruments';
import { parseBar, parseChord, parsePitch, type Chord } from './notation';
import type { Voice } from './synthesizer';

/** Each pattern is one bar in the notation of `parseBar`. */
interface Passage {
  lead: InstrumentName;
  /** In `bass` and `chords`, `1`, `3`, `5` and `8` are notes of the bar's chord, and `x` is all of it. */
  bass: string;
  chords: string;
  /** `x` is a full stroke and `o` a soft one. */
  drums: Partial<Record<DrumName, string>>;
  /** A shorter section plays the last ones. */
  bars: [chord: string, melody: string][];
}

export interface Song extends Record<DanceSectionKind, Passage> {
  bassInstrument: InstrumentName;
  chordInstrument: InstrumentName;
  /** The position of the off-beat within a beat; 0.5 is straight. */
  swing?: number;
  finalBar: Passage['bars'][number];
}

export type StemName = 'drums' | 'bass' | 'chords' | 'pad' | 'verseLead' | 'chorusLead' | 'bells';
type ArrangedBar = Partial<Record<StemName, Voice[]>>;

/** The lowest MIDI note of each part. */
const REGISTERS = { bass: 36, pad: 52, chords: 57 };
const SOFT_STROKE_GAIN = 0.5;
const FILL_DRUMS = { snare: '....x...x.oox.xx', tom: '..........x..x..' };

function getPassage(song: Song, kind: SectionKind): Passage {
  if (kind === 'intro')
    return { ...song.chorus, lead: song.verse.lead, bass: '1-..', drums: { kick: 'oooo', rim: 'xxxx' } };
  if (kind === 'outro')
    return { ...song.chorus, bars: [song.finalBar], bass: '1--.', chords: 'x--.', drums: { kick: 'x...' } };
  return song[kind];
}

function getChordNotes({ pitchClass, intervals }: Chord, token: string, lowestNote: number): number[] {
  const foldNote = (interval: number): number =>
    lowestNote + ((pitchClass + interval + 120 - lowestNote) % 12);
  if (token === 'x') return intervals.map(foldNote);
  return [foldNote(0) + (token === '8' ? 12 : intervals['135'.indexOf(token)])];
}

function arrangeBar(
  song: Song,
  { beatMs }: Track,
  { kind, startBar, barCount }: Section,
  barIndex: number,
): ArrangedBar {
  const passage = getPassage(song, kind);
  const [chordSymbol, melody] = passage.bars[passage.bars.length - barCount + barIndex];
  const chord = parseChord(chordSymbol);

  function getTimeSec(beat: number): number {
    const swungBeat = beat % 1 === 0.5 ? Math.floor(beat) + (song.swing ?? 0.5) : beat;
    return (((startBar + barIndex) * BEATS_PER_BAR + swungBeat) * beatMs) / 1000;
  }

  const playPattern = (
    instrument: InstrumentName,
    pattern: string,
    getNotes: (token: string) => number[],
  ): Voice[] =>
    parseBar(pattern).flatMap(({ token, startBeat, endBeat }) => {
      const startSec = getTimeSec(startBeat);
      return getNotes(token).flatMap((note) =>
        createNoteVoices(instrument, note, startSec, getTimeSec(endBeat) - startSec),
      );
    });
  const playChord = (instrument: InstrumentName, pattern: string, lowestNote: number): Voice[] =>
    playPattern(instrument, pattern, (token) => getChordNotes(chord, token, lowestNote));
  const playDrum = ([name, pattern]: [string, string]): Voice[] =>
    parseBar(pattern).flatMap(({ token, startBeat }) =>
      DRUMS[name as DrumName].map((voice) => ({
        ...voice,
        startSec: voice.startSec + getTimeSec(startBeat),
        gain: (voice.gain ?? 1) * (token === 'x' ? 1 : SOFT_STROKE_GAIN),
      })),
    );

  const drums = {
    ...passage.drums,
    ...(barIndex === 0 && kind !== 'intro' && { crash: 'x...' }),
    ...(barIndex === barCount - 1 && kind !== 'outro' && (song.swing ? { snare: '..x.xoxx' } : FILL_DRUMS)),
  };
  const isClimax = kind === 'chorus' || kind === 'outro';
  return {
    drums: Object.entries(drums).flatMap(playDrum),
    bass: playChord(song.bassInstrument, passage.bass, REGISTERS.bass),
    chords: playChord(song.chordInstrument, passage.chords, REGISTERS.chords),
    pad: kind === 'verse' ? [] : playChord('pad', 'x---', REGISTERS.pad),
    [isClimax ? 'chorusLead' : 'verseLead']: playPattern(passage.lead, melody, (token) => [
      parsePitch(token),
    ]),
    bells: isClimax ? playPattern('bell', melody, (token) => [parsePitch(token) + 12]) : [],
  };
}

export function arrangeSong(song: Song, track: Track): ArrangedBar[] {
  return track.sections.flatMap((section) =>
    Array.from({ length: section.barCount }, (_, barIndex) => arrangeBar(song, track, section, barIndex)),
  );
}
