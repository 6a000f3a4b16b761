import { existsSync } from 'node:fs';

import { expect, test } from 'vitest';

import { BEATS_PER_BAR, TRACKS } from '@/core/activities/party/tracks';

import { arrangeSong } from './arrangeSong';
import { mixSong, MUSIC_CHANNEL_COUNT, MUSIC_SAMPLE_RATE_HZ } from './mixSong';
import { parseBar, parseChord, parsePitch } from './notation';
import { SONGS } from './songRegistry';

test('the notation gives pitches, chords and held steps', () => {
  expect(['A4', 'F#5', 'Bb4'].map(parsePitch)).toEqual([69, 78, 70]);
  expect(parseChord('Dm7')).toEqual({ pitchClass: 2, intervals: [0, 3, 7, 10] });
  expect(parseBar('1--..5..')).toEqual([
    { token: '1', startBeat: 0, endBeat: 1.5 },
    { token: '5', startBeat: 2.5, endBeat: 3 },
  ]);
  expect(() => parseBar('x.x')).toThrow('has 3 steps');
  expect(() => parseChord('Cdim')).toThrow('unknown quality');
});

test.each(Object.entries(TRACKS))(
  "every bar of %s has drums, bass and melody, on the chart's grid",
  (trackId, track) => {
    const bars = arrangeSong(SONGS[trackId], track);
    const barSec = (BEATS_PER_BAR * track.beatMs) / 1000;
    expect(bars.length * barSec).toBeCloseTo(track.durationMs / 1000);
    bars.forEach((bar, index) => {
      for (const voices of [bar.drums, bar.bass, bar.verseLead ?? bar.chorusLead])
        expect(Math.min(...voices.map(({ startSec }) => startSec))).toBeCloseTo(index * barSec);
      const isValid = ({ frequencyHz, durationSec }) => frequencyHz > 20 && durationSec > 0;
      expect(Object.values(bar).flat().every(isValid)).toBe(true);
    });
    expect(existsSync(`assets/music/${trackId}.mp3`)).toBe(true);
  },
);

test('a mix does not clip, and gets louder on each beat', () => {
  const { beatMs } = TRACKS.glitterFloor;
  const samples = mixSong(SONGS.glitterFloor, {
    beatMs,
    durationMs: 8 * beatMs,
    sections: [
      { kind: 'verse', startBar: 0, barCount: 1 },
      { kind: 'chorus', startBar: 1, barCount: 1 },
    ],
  });
  const getIndex = (timeMs) => MUSIC_CHANNEL_COUNT * Math.round((timeMs * MUSIC_SAMPLE_RATE_HZ) / 1000);
  const measureEnergy = (startMs) =>
    samples
      .subarray(getIndex(startMs), getIndex(startMs + 30))
      .reduce((total, sample) => total + sample ** 2, 0);
  expect(samples.every((sample) => Math.abs(sample) < 1)).toBe(true);
  for (let beat = 1; beat < 8; beat++)
    expect(measureEnergy(beat * beatMs)).toBeGreaterThan(2 * measureEnergy(beat * beatMs - 30));
});
