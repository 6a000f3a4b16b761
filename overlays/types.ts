import type { Animation } from '@/core/animation/animation';
import type { Rect } from '@/core/math/geometry';
import type { Pose } from '@/core/pose/types';
import type { Profile } from '@/core/schemas/profile';
import type { Message, Session } from '@/core/session/types';

import type { Painter } from './painter/types';

/** How the account holder is drawn. It never affects a result. */
export interface Appearance {
  avatar: Profile['avatar'];
  hasCrown: boolean;
}

/** Everything that one frame is drawn from, in stage units. Drawing never changes the session. */
export interface Scene<State = unknown> {
  painter: Painter;
  session: Readonly<Session<State>>;
  /** The whole screen. It contains the stage and usually extends beyond it, so backgrounds fill this. */
  bounds: Rect;
  /** The part of the screen that is clear of notches and system bars. */
  safeArea: Rect;
  appearance: Appearance;
  translate(message: Message): string;
}

export interface ActivityOverlay<State = unknown> {
  /** Draws the game in every phase after Setup, below the shared effects and the HUD. */
  drawActivity(scene: Scene<State>): void;
  /** Replaces the large total, combo and timer with a row of short texts along the top. */
  getHudTexts?(scene: Scene<State>): readonly string[] | undefined;
  /** The movement that a small figure demonstrates during Setup. */
  getHowToAnimation(scene: Scene<State>): Animation;
  /** Adds equipment to that figure, which is `bodyHeight` tall and at `timeMs` within its animation. */
  drawHowToProps?(painter: Painter, pose: Pose, bodyHeight: number, timeMs: number): void;
}
