import { BEATS_PER_BAR } from '@/core/activities/party/tracks';

import { DRUMS } from './drums';
import { createNoteVoices } from './instruments';
import { parseBar, parseChord, parsePitch } from './notation';

const REGISTERS = { bass: 36, pad: 52, chords: 57 };
const SOFT_STROKE_GAIN = 0.5;
const FILL_DRUMS = { snare: '....x...x.oox.xx', tom: '..........x..x..' };

function getPassage(song, kind) {
  if (kind === 'intro')
    return { ...song.chorus, lead: song.verse.lead, bass: '1-..', drums: { kick: 'oooo', rim: 'xxxx' } };
  if (kind === 'outro')
    return { ...song.chorus, bars: [song.finalBar], bass: '1--.', chords: 'x--.', drums: { kick: 'x...' } };
  return song[kind];
}

function getChordNotes({ pitchClass, intervals }, token, lowestNote) {
  const foldNote = (interval) => lowestNote + ((pitchClass + interval + 120 - lowestNote) % 12);
  if (token === 'x') return intervals.map(foldNote);
  return [foldNote(0) + (token === '8' ? 12 : intervals['135'.indexOf(token)])];
}

function arrangeBar(song, { beatMs }, { kind, startBar, barCount }, barIndex) {
  const passage = getPassage(song, kind);
  const [chordSymbol, melody] = passage.bars[passage.bars.length - barCount + barIndex];
  const chord = parseChord(chordSymbol);
  function getTimeSec(beat) {
    const swungBeat = beat % 1 === 0.5 ? Math.floor(beat) + (song.swing ?? 0.5) : beat;
    return (((startBar + barIndex) * BEATS_PER_BAR + swungBeat) * beatMs) / 1000;
  }
  getTimeSec;
  const playPattern = (instrument, pattern, getNotes) =>
    parseBar(pattern).flatMap(({ token, startBeat, endBeat }) => {
      const startSec = getTimeSec(startBeat);
      return getNotes(token).flatMap((note) =>
        createNoteVoices(instrument, note, startSec, getTimeSec(endBeat) - startSec),
      );
    });
  const playChord = (instrument, pattern, lowestNote) =>
    playPattern(instrument, pattern, (token) => getChordNotes(chord, token, lowestNote));
  const playDrum = ([name, pattern]) =>
    parseBar(pattern).flatMap(({ token, startBeat }) =>
      DRUMS[name].map((voice) => ({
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

export function arrangeSong(song, track) {
  return track.sections.flatMap((section) =>
    Array.from({ length: section.barCount }, (_, barIndex) => arrangeBar(song, track, section, barIndex)),
  );
}
