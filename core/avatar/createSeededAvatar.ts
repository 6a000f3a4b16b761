import { createRandom } from '@/core/math/random';
import type { Avatar } from '@/core/schemas/profile';

import { AVATAR_CATALOG, parseAvatar, serializeAvatar } from './catalog';

/** Returns the avatar of a rival or guest. It never wears the colour of `distinctFrom`. */
export function createSeededAvatar(seed: number, distinctFrom?: Avatar): Avatar {
  const { pickItem } = createRandom(seed);
  const excludedColor = distinctFrom && parseAvatar(distinctFrom).color;
  return serializeAvatar({
    body: pickItem(AVATAR_CATALOG.body),
    skin: pickItem(AVATAR_CATALOG.skin),
    hairStyle: pickItem(AVATAR_CATALOG.hairStyle),
    hairColor: pickItem(AVATAR_CATALOG.hairColor),
    outfit: pickItem(AVATAR_CATALOG.outfit),
    color: pickItem(AVATAR_CATALOG.color.filter((color) => color !== excludedColor)),
  });
}
