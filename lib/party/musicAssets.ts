import coconutBay from '@/assets/music/coconutBay.mp3';
import glitterFloor from '@/assets/music/glitterFloor.mp3';
import lanternNight from '@/assets/music/lanternNight.mp3';
import midnightSwing from '@/assets/music/midnightSwing.mp3';
import pixelRocket from '@/assets/music/pixelRocket.mp3';
import sneakerFunk from '@/assets/music/sneakerFunk.mp3';
import type { TrackId } from '@/core/activities/party/tracks';

export const MUSIC_ASSETS: Record<TrackId, number> = {
  coconutBay,
  glitterFloor,
  lanternNight,
  midnightSwing,
  pixelRocket,
  sneakerFunk,
};
