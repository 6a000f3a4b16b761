import { BODY_ART } from '@/assets/art/avatar/bodies';
import { HAIR_ART } from '@/assets/art/avatar/hairStyles';
import { OUTFIT_ART } from '@/assets/art/avatar/outfits';
import {
  DARK_FABRIC_TONE,
  HAIR_TONES,
  OUTFIT_TONES,
  SKIN_TONES,
  WHITE_FABRIC_TONE,
} from '@/assets/art/avatar/palettes';
import { parseAvatar } from '@/core/avatar/catalog';
import type { Avatar } from '@/core/schemas/profile';

import type { AvatarStyle } from './types';

export function getAvatarStyle(avatar: Avatar): AvatarStyle {
  const choices = parseAvatar(avatar);
  const outfit = OUTFIT_ART[choices.outfit];
  const outfitTone = OUTFIT_TONES[choices.color];
  return {
    body: BODY_ART[choices.body],
    hair: HAIR_ART[choices.hairStyle],
    outfit,
    skinTone: SKIN_TONES[choices.skin],
    hairTone: HAIR_TONES[choices.hairColor],
    outfitTone,
    legwearTone: { color: outfitTone, dark: DARK_FABRIC_TONE, white: WHITE_FABRIC_TONE }[
      outfit.legwearMaterial
    ],
  };
}
