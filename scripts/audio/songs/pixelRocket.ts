import type { Song } from '../arrangeSong';

export const PIXEL_ROCKET: Song = {
  bassInstrument: 'chipBass',
  chordInstrument: 'chipPluck',
  verse: {
    lead: 'chipPluck',
    bass: '1.1.1.1.1.1.5.8.',
    chords: '15851585',
    drums: { kick: 'x...xo..', snare: '.x.x', hat: 'xoxoxoxo' },
    bars: [
      ['Am', 'A4 C5 E5 - A5 - E5 C5'],
      ['F', 'F5 - E5 C5 A4 - - .'],
      ['C', 'G4 C5 E5 - G5 - E5 C5'],
      ['G', 'D5 - - B4 G4 - . .'],
      ['Am', 'A4 C5 E5 - A5 - E5 A5'],
      ['F', 'C6 - A5 G5 F5 - - .'],
      ['G', 'G5 - D5 G5 B5 - A5 B5'],
      ['G', 'G5 - - . G5 . A5 B5'],
    ],
  },
  chorus: {
    lead: 'chipLead',
    bass: '18181858',
    chords: '1358135813581358',
    drums: { kick: 'xxxx', snare: '.x.x', openHat: '.x.x.x.x', hat: 'xo.oxo.oxo.oxo.o' },
    bars: [
      ['C', 'C6 - G5 - E5 G5 - C6'],
      ['G', 'B5 - G5 - D5 - - .'],
      ['Am', 'A5 - E5 - C5 E5 - A5'],
      ['F', 'A5 G5 F5 - G5 - A5 B5'],
      ['C', 'C6 - G5 - E5 G5 - C6'],
      ['G', 'D6 - B5 - G5 - - .'],
      ['F', 'A5 - C6 - F5 A5 B5 D6'],
      ['C', 'C6 - - - - - . .'],
    ],
  },
  bridge: {
    lead: 'chipPluck',
    bass: '1--1--1-',
    chords: '8531853185318531',
    drums: { kick: 'xxxx', snare: '......o.......oo', hat: '.x.x.x.x' },
    bars: [
      ['Ab', 'C5 - Eb5 - Ab5 - - .'],
      ['Bb', 'D5 - F5 - Bb5 - - .'],
      ['Ab', 'Eb5 - Ab5 - C6 - Bb5 Ab5'],
      ['G', 'G5 . B5 . D6 - - .'],
    ],
  },
  finalBar: ['C', 'C6 - - .'],
};
