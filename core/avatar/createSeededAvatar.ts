import { createRandom } from '@/core/math/random';
import type { Avatar } from '@/core/schemas/profile';

import { AVATAR_CATALOGUE, parseAvatar, serializeAvatar } from './catalogue';

/** Returns the avatar of a rival or guest. It never wears the colour of `distinctFrom`. */
export function createSeededAvatar(seed: number, distinctFrom?: Avatar): Avatar {
  const { pickItem } = createRandom(seed);
  const excludedColor = distinctFrom && parseAvatar(distinctFrom).color;
  return serializeAvatar({
    body: pickItem(AVATAR_CATALOGUE.body),
    skin: pickItem(AVATAR_CATALOGUE.skin),
    hairStyle: pickItem(AVATAR_CATALOGUE.hairStyle),
    hairColor: pickItem(AVATAR_CATALOGUE.hairColor),
    outfit: pickItem(AVATAR_CATALOGUE.outfit),
    color: pickItem(AVATAR_CATALOGUE.color.filter((color) => color !== excludedColor)),
  });
}
