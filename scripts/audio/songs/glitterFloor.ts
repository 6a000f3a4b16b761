import type { Song } from '../arrangeSong';

export const GLITTER_FLOOR: Song = {
  bassInstrument: 'synthBass',
  chordInstrument: 'electricPiano',
  verse: {
    lead: 'electricPiano',
    bass: '1.8.1.8.1.8.1.88',
    chords: 'x-.x-...x-.x-...',
    drums: { kick: 'xxxx', snare: '.x.x', hat: 'ooxoooxoooxoooxo' },
    bars: [
      ['Am7', 'E5 - . E5 C5 - A4 C5'],
      ['Dm7', 'D5 - . F5 D5 - . .'],
      ['G', 'D5 - . D5 B4 - G4 B4'],
      ['Cmaj7', 'C5 - E5 - - . . .'],
      ['Am7', 'E5 - . E5 C5 - A4 C5'],
      ['Dm7', 'D5 - . F5 A5 - F5 .'],
      ['E7', 'E5 - . D5 B4 - G#4 B4'],
      ['E7', 'E5 - - . . E5 F#5 G#5'],
    ],
  },
  chorus: {
    lead: 'strings',
    bass: '1.881.881.881.58',
    chords: '..x-..x-.x-.x-..',
    drums: { kick: 'xxxx', snare: '.o.o', clap: '.x.x', openHat: '.x.x.x.x', hat: 'xo.oxo.oxo.oxo.o' },
    bars: [
      ['Am', 'A5 - - E5 A5 B5 C6 -'],
      ['Dm7', 'A5 - - F5 - - . .'],
      ['G', 'G5 - - D5 G5 A5 B5 -'],
      ['C', 'G5 - - E5 - - . .'],
      ['F', 'F5 - - C5 F5 G5 A5 -'],
      ['Dm7', 'D6 - C6 - A5 - F5 -'],
      ['E7', 'E5 - G#5 - B5 - C6 B5'],
      ['Am', 'A5 - - - - . . .'],
    ],
  },
  bridge: {
    lead: 'electricPiano',
    bass: '1-.1..5.8-.5..1.',
    chords: 'x-----x-',
    drums: { kick: 'xxxx', conga: '..xx..x...xx.x.x', shaker: 'oxoxoxox' },
    bars: [
      ['Fmaj7', 'A4 C5 E5 - A4 C5 E5 -'],
      ['G', 'B4 D5 G5 - - - . .'],
      ['Dm7', 'D5 F5 A5 - D5 F5 A5 -'],
      ['E7', 'G#5 - B5 - . E5 F#5 G#5'],
    ],
  },
  finalBar: ['Am', 'A5 - - .'],
};
