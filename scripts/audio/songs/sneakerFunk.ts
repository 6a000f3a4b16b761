import type { Song } from '../arrangeSong';

export const SNEAKER_FUNK: Song = {
  bassInstrument: 'synthBass',
  chordInstrument: 'clavinet',
  verse: {
    lead: 'electricPiano',
    bass: '1-.8..1.1-.5.58.',
    chords: '.x..x.xx.x..x.x.',
    drums: { kick: 'x..o....x.o.....', snare: '....x..o.o..x...', hat: 'x.o.x.oox.o.x.oo' },
    bars: [
      ['Em7', 'E4 . G4 . A4 . B4 - D5 . . B4 - . . .'],
      ['Em7', 'A4 . A4 B4 A4 . G4 . E4 - - . . . . .'],
      ['A7', 'E4 . G4 . A4 . C#5 - E5 . . C#5 - . . .'],
      ['A7', 'B4 . B4 C#5 B4 . G4 . A4 - - . . . . .'],
      ['Em7', 'E4 . G4 . A4 . B4 - D5 . . B4 - . . .'],
      ['Em7', 'A4 . A4 B4 A4 . G4 . E4 - - . . . . .'],
      ['A7', 'E4 . G4 . A4 . C#5 - E5 . . C#5 - . . .'],
      ['B7', 'B4 . B4 . D#5 . F#5 - . . A5 - F#5 - . .'],
    ],
  },
  chorus: {
    lead: 'brass',
    bass: '1-.1..8.1-.3-.58',
    chords: 'x..x..x..x.xx.x.',
    drums: {
      kick: 'x..o..o.x.o.....',
      snare: '.x.x',
      clap: '.o.o',
      hat: 'xoooxoooxoooxo..',
      openHat: '.......x',
    },
    bars: [
      ['Cmaj7', 'G5 - . G5 . . E5 . G5 - A5 - G5 . E5 .'],
      ['D', 'F#5 - . F#5 . . D5 . A4 - - - . . D5 .'],
      ['Em7', 'E5 - - . B4 . D5 . E5 . G5 - E5 - . .'],
      ['Em7', 'B5 . . . B5 . A5 G5 E5 - - . . . . .'],
      ['Cmaj7', 'G5 - . G5 . . E5 . G5 - A5 - G5 . E5 .'],
      ['D', 'F#5 - . F#5 . . A5 . D5 - - - . . E5 .'],
      ['B7', 'F#5 - - . B5 . A5 . F#5 . D#5 - B4 - . .'],
      ['Em7', 'E5 - . E5 . . D5 . E5 - - - . . . .'],
    ],
  },
  bridge: {
    lead: 'electricPiano',
    bass: '1-....1.1-..5.8.',
    chords: 'x--...x.',
    drums: { kick: 'x.x.', clap: '.x.x', conga: '..xx...x..x..x.x' },
    bars: [
      ['Am7', 'A4 - C5 E5 G5 - E5 .'],
      ['Bm7', 'B4 - D5 F#5 A5 - F#5 .'],
      ['Cmaj7', 'C5 - E5 G5 B5 - G5 .'],
      ['B7', 'B5 - A5 - F#5 - D#5 -'],
    ],
  },
  finalBar: ['Em7', 'E5 - - .'],
};
