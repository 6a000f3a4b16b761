import type { Song } from '../arrangeSong';

export const LANTERN_NIGHT: Song = {
  bassInstrument: 'roundBass',
  chordInstrument: 'zither',
  verse: {
    lead: 'zither',
    bass: '1--15-1.',
    chords: '1.5.8.5.',
    drums: { kick: 'x.x.', rim: '.x.x', woodblock: '..x...xx..x...x.', shaker: 'xoxoxoxo' },
    bars: [
      ['Bm', 'B4 - D5 E5 F#5 - E5 D5'],
      ['G', 'B4 - - - . A4 B4 D5'],
      ['D', 'A4 - D5 E5 F#5 - A5 F#5'],
      ['A', 'E5 - - - . . D5 E5'],
      ['Bm', 'F#5 - A5 B5 F#5 - E5 D5'],
      ['G', 'B4 - - - . D5 E5 F#5'],
      ['A', 'E5 - F#5 E5 A4 - B4 A4'],
      ['D', 'D5 - - - . D5 E5 F#5'],
    ],
  },
  chorus: {
    lead: 'flute',
    bass: '1-.15-8.',
    chords: '15853585',
    drums: {
      kick: 'xxxx',
      clap: '.x.x',
      tom: 'x..o..o.........',
      openHat: '.o.o.o.o',
      shaker: 'xoooxoooxoooxooo',
    },
    bars: [
      ['D', 'A5 - - B5 A5 - F#5 -'],
      ['A', 'E5 - F#5 A5 E5 - - .'],
      ['Bm', 'F#5 - - A5 F#5 E5 D5 -'],
      ['G', 'B4 - D5 E5 D5 - E5 F#5'],
      ['D', 'A5 - - B5 D6 - B5 -'],
      ['A', 'A5 - B5 A5 E5 - - F#5'],
      ['G', 'B5 - A5 F#5 E5 - D5 E5'],
      ['D', 'D5 - - - - - . .'],
    ],
  },
  bridge: {
    lead: 'zither',
    bass: '1---1-5-',
    chords: '1.5.8.5.',
    drums: { tom: 'x.xox.xo', kick: 'x.x.', woodblock: 'xxxxxxxx' },
    bars: [
      ['Em7', 'E5 E5 E5 E5 B4 - D5 E5'],
      ['Bm', 'F#5 F#5 F#5 F#5 D5 - F#5 A5'],
      ['G', 'B5 B5 B5 B5 D6 - B5 -'],
      ['A', 'A5 - E5 - A5 - . .'],
    ],
  },
  finalBar: ['D', 'D5 - - .'],
};
