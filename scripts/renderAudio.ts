// Renders assets/sounds and assets/music. Needs FFmpeg on PATH.
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import { TRACKS, type TrackId } from '@/core/activities/party/tracks';
import { encodeWav } from '@/core/audio/encodeWav';

import { mixSong, MUSIC_CHANNEL_COUNT, MUSIC_SAMPLE_RATE_HZ } from './audio/mixSong';
import { SONGS } from './audio/songRegistry';
import { SOUND_RECIPES } from './audio/soundRecipes';
import { renderVoices, SAMPLE_RATE_HZ } from './audio/synthesizer';

const SOUND_PEAK_LEVEL = 0.7;
const PCM_INPUT_OPTIONS = `-f f32le -ar ${MUSIC_SAMPLE_RATE_HZ} -ac ${MUSIC_CHANNEL_COUNT} -i pipe:0`;
const MP3_OUTPUT_OPTIONS = '-codec:a libmp3lame -b:a 80k';

for (const [name, voices] of Object.entries(SOUND_RECIPES)) {
  writeFileSync(
    `assets/sounds/${name}.wav`,
    encodeWav(renderVoices(voices, SOUND_PEAK_LEVEL), SAMPLE_RATE_HZ),
  );
}

for (const [trackId, track] of Object.entries(TRACKS)) {
  const options = `-v error -y ${PCM_INPUT_OPTIONS} ${MP3_OUTPUT_OPTIONS} assets/music/${trackId}.mp3`;
  execFileSync('ffmpeg', options.split(' '), {
    input: Buffer.from(mixSong(SONGS[trackId as TrackId], track).buffer),
  });
}
