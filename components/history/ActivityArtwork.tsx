import type { ReactElement } from 'react';

import * as TILE_ART from '@/assets/art/homeTiles';
import { Artwork } from '@/components/ui/Artwork';
import { FUN_SPORT_IDS, RUNNING_IDS, SPORTS_SHOW_IDS, type ActivityId } from '@/core/activities/ids';
import type { VectorArt } from '@/types/vectorArt';

function assignArt<Id extends ActivityId>(activityIds: readonly Id[], art: VectorArt): Record<Id, VectorArt> {
  return Object.fromEntries(activityIds.map((id) => [id, art])) as Record<Id, VectorArt>;
}

const ACTIVITY_ART: Record<ActivityId, VectorArt> = {
  rope: TILE_ART.ROPE_TILE_ART,
  'fruit-slice': TILE_ART.FRUIT_SLICE_TILE_ART,
  'maze-chase': TILE_ART.MAZE_CHASE_TILE_ART,
  party: TILE_ART.PARTY_TILE_ART,
  workout: TILE_ART.FITNESS_TILE_ART,
  'fitness-test': TILE_ART.FITNESS_TEST_TILE_ART,
  ...assignArt(FUN_SPORT_IDS, TILE_ART.FUN_SPORTS_TILE_ART),
  ...assignArt(SPORTS_SHOW_IDS, TILE_ART.SPORTS_SHOW_TILE_ART),
  ...assignArt(RUNNING_IDS, TILE_ART.RUNNING_TILE_ART),
};

/** Draws the picture of the Home tile that leads to `activityId`. */
export function ActivityArtwork({
  activityId,
  size,
}: {
  activityId: ActivityId;
  size: number;
}): ReactElement {
  return <Artwork art={ACTIVITY_ART[activityId]} size={size} />;
}
