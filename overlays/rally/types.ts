import type { RallySport, RallyState } from '@/core/activities/rally/types';
import type { Animation } from '@/core/animation/animation';
import type { Rect } from '@/core/math/geometry';
import type { PerspectiveCamera } from '@/core/physics/perspective';
import type { VectorArt } from '@/types/vectorArt';

import type { Painter } from '../painter/types';
import type { Scene } from '../types';

/** The art and camera of one rally sport. */
export interface Venue {
  sport: RallySport;
  athleteHeightM: number;
  racketArt: VectorArt;
  /** In body heights. */
  racketSize: number;
  ballArt: VectorArt;
  ballSizeM: number;
  hasStepMarker: boolean;
  howToAnimation: Animation;
  getCamera(area: Rect): PerspectiveCamera;
  /** Static content behind both athletes. */
  drawHall(painter: Painter, camera: PerspectiveCamera, bounds: Rect): void;
  /** Content between the two athletes. */
  drawNet(painter: Painter, camera: PerspectiveCamera): void;
}

/** The court as seen from behind the athlete of `playerIndex`. */
export interface RallyView {
  scene: Scene<RallyState>;
  venue: Venue;
  camera: PerspectiveCamera;
  playerIndex: number;
}
