import type { Song } from '../arrangeSong';

export const MIDNIGHT_SWING: Song = {
  bassInstrument: 'roundBass',
  chordInstrument: 'electricPiano',
  swing: 0.65,
  verse: {
    lead: 'clarinet',
    bass: '1353',
    chords: '..x...x.',
    drums: { kick: 'xoxo', rim: '.x.x', hat: 'x.xox.xo' },
    bars: [
      ['Dm', 'D5 . F5 G#5 A5 . F5 D5'],
      ['Dm', 'A4 - . C#5 D5 - . .'],
      ['Gm', 'G4 . Bb4 C#5 D5 . Bb4 G4'],
      ['A7', 'A4 - - E5 - . . .'],
      ['Dm', 'D5 . F5 G#5 A5 . F5 A5'],
      ['Dm', 'D6 - . A5 F5 - . .'],
      ['A7', 'E5 F5 G5 E5 C#5 . A4 C#5'],
      ['Dm', 'D5 - - . . D5 E5 F5'],
    ],
  },
  chorus: {
    lead: 'brass',
    bass: '1585',
    chords: 'x..x..x.',
    drums: { kick: 'xxxx', clap: '.x.x', openHat: '.o.o.o.o', hat: 'xxxx' },
    bars: [
      ['Gm', 'G5 - . G5 Bb5 - G5 .'],
      ['Dm', 'F5 - . F5 A5 - F5 .'],
      ['A7', 'E5 . E5 F5 G5 F5 E5 C#5'],
      ['Dm', 'D5 F5 . A5 - . E5 F5'],
      ['Gm', 'G5 - . G5 Bb5 - D6 .'],
      ['Dm', 'A5 - . F5 D5 - F5 G#5'],
      ['A7', 'A5 . A5 G5 E5 . C#5 E5'],
      ['Dm', 'D5 - . D5 - . . .'],
    ],
  },
  bridge: {
    lead: 'clarinet',
    bass: '8531',
    chords: 'x..x....',
    drums: { kick: 'x.x.', tom: 'x.oxo.xo', hat: '.x.x' },
    bars: [
      ['Bb7', 'F5 - - D5 F5 G#5 F5 D5'],
      ['A7', 'E5 - - C#5 A4 - . .'],
      ['Bb7', 'F5 - - D5 F5 G#5 Bb5 G#5'],
      ['A7', 'A5 . A5 . A5 - . .'],
    ],
  },
  finalBar: ['Dm', 'D5 - - .'],
};
