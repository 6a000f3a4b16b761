import type { TrackId } from '@/core/activities/party/tracks';

import type { Song } from './arrangeSong';
import { COCONUT_BAY } from './songs/coconutBay';
import { GLITTER_FLOOR } from './songs/glitterFloor';
import { LANTERN_NIGHT } from './songs/lanternNight';
import { MIDNIGHT_SWING } from './songs/midnightSwing';
import { PIXEL_ROCKET } from './songs/pixelRocket';
import { SNEAKER_FUNK } from './songs/sneakerFunk';

export const SONGS: Record<TrackId, Song> = {
  coconutBay: COCONUT_BAY,
  sneakerFunk: SNEAKER_FUNK,
  lanternNight: LANTERN_NIGHT,
  glitterFloor: GLITTER_FLOOR,
  midnightSwing: MIDNIGHT_SWING,
  pixelRocket: PIXEL_ROCKET,
};
