import type { Song } from '../arrangeSong';

export const COCONUT_BAY: Song = {
  bassInstrument: 'roundBass',
  chordInstrument: 'organ',
  verse: {
    lead: 'steelDrum',
    bass: '1--.1.3-5--.3-5.',
    chords: '..x...x...x...x.',
    drums: { kick: 'xoxo', rim: '.x.x', shaker: 'o.xoo.xoo.xoo.xo' },
    bars: [
      ['F', 'A4 C5 . C5 - A4 C5 .'],
      ['Bb', 'D5 - . D5 - C5 Bb4 .'],
      ['C', 'G4 C5 . C5 E5 - D5 C5'],
      ['F', 'A4 - - . . . . .'],
      ['F', 'A4 C5 . C5 - A4 C5 .'],
      ['Bb', 'D5 - . F5 - D5 Bb4 .'],
      ['C', 'C5 E5 . G5 E5 - D5 E5'],
      ['F', 'F5 - - . . C5 D5 E5'],
    ],
  },
  chorus: {
    lead: 'steelDrum',
    bass: '1--5--8-1--5--3-',
    chords: '..xx..x...xx..x.',
    drums: { kick: 'xxxx', snare: '...o..x....o..x.', hat: 'oxoxoxox', conga: '..x....x.xx....x' },
    bars: [
      ['Bb', 'F5 - F5 D5 F5 - G5 -'],
      ['F', 'A5 - . F5 - C5 - .'],
      ['C', 'G5 - G5 E5 C5 - D5 E5'],
      ['Dm', 'F5 - D5 - . C5 D5 E5'],
      ['Bb', 'F5 - F5 D5 F5 - G5 -'],
      ['F', 'A5 - . C6 - A5 F5 .'],
      ['C', 'G5 - A5 G5 E5 - C5 E5'],
      ['F', 'F5 - - - . . . .'],
    ],
  },
  bridge: {
    lead: 'flute',
    bass: '1--.5-1.',
    chords: '..x...x...x...x.',
    drums: { kick: 'x.x.', rim: '.x.x', conga: 'x..x..x...x.xx..' },
    bars: [
      ['Dm', 'D5 - - F5 - - A5 -'],
      ['Bb', 'F5 - - D5 - - . .'],
      ['Gm', 'Bb4 - - D5 - - G5 -'],
      ['C', 'E5 - G5 - C6 - . .'],
    ],
  },
  finalBar: ['F', 'F5 - - .'],
};
