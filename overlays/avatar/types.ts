import type { BodyArt } from '@/assets/art/avatar/bodies';
import type { FACE_ART } from '@/assets/art/avatar/faces';
import type { HairArt } from '@/assets/art/avatar/hairStyles';
import type { OutfitArt } from '@/assets/art/avatar/outfits';
import type { Tone } from '@/assets/art/avatar/palettes';
import type { Pose } from '@/core/pose/types';
import type { Avatar } from '@/core/schemas/profile';

import type { Painter } from '../painter/types';

/** The subset of `Painter` that is also implemented as SVG. */
export type RigPainter = Pick<Painter, 'drawLine' | 'drawPolygon' | 'drawPath' | 'withTransform'>;

export type AvatarView = 'front' | 'back' | 'left' | 'right';
export type AvatarExpression = keyof typeof FACE_ART;

export interface AvatarOptions {
  avatar: Avatar;
  hasCrown?: boolean;
  /** Inferred from the pose by default, as front, left or right. */
  view?: AvatarView;
  expression?: AvatarExpression;
}

export interface AvatarStyle {
  body: BodyArt;
  hair: HairArt;
  outfit: OutfitArt;
  skinTone: Tone;
  hairTone: Tone;
  outfitTone: Tone;
  legwearTone: Tone;
}

/** The arguments that every part of one figure is drawn from. */
export interface Rig extends AvatarStyle {
  painter: RigPainter;
  pose: Pose;
  bodyHeight: number;
  artView: keyof HairArt;
  /** Side art faces +x, and -1 mirrors it. */
  facingSign: -1 | 1;
}
