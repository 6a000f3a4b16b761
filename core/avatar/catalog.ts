import type { Avatar } from '@/core/schemas/profile';

/** The ids of each part. Profiles store them, so an id is never renamed; the first is the default. */
export const AVATAR_CATALOG = {
  body: ['athletic', 'slim', 'curvy', 'sturdy', 'junior'],
  skin: ['sand', 'ivory', 'honey', 'bronze', 'umber', 'ebony'],
  hairStyle: ['swept', 'spiky', 'ponytail', 'bob', 'curly', 'buns', 'long', 'cropped'],
  hairColor: ['brown', 'black', 'blond', 'ginger', 'silver', 'purple'],
  outfit: ['tee', 'jersey', 'tracksuit', 'hoodie', 'dress', 'racer'],
  color: ['red', 'orange', 'yellow', 'green', 'cyan', 'blue', 'violet', 'pink'],
} as const;

export type AvatarPart = keyof typeof AVATAR_CATALOG;
export type AvatarChoices = { [Part in AvatarPart]: (typeof AVATAR_CATALOG)[Part][number] };

/** `Avatar.hair` holds the style and the colour, as in `ponytail-ginger`. */
const HAIR_SEPARATOR = '-';

function resolveId<Id extends string>(ids: readonly Id[], storedId: string | undefined): Id {
  return ids.find((id) => id === storedId) ?? ids[0];
}

/** An unknown id, such as one from a newer app version, resolves to the part's first choice. */
export function parseAvatar(avatar: Avatar): AvatarChoices {
  const [hairStyle, hairColor] = avatar.hair.split(HAIR_SEPARATOR);
  return {
    body: resolveId(AVATAR_CATALOG.body, avatar.body),
    skin: resolveId(AVATAR_CATALOG.skin, avatar.skin),
    hairStyle: resolveId(AVATAR_CATALOG.hairStyle, hairStyle),
    hairColor: resolveId(AVATAR_CATALOG.hairColor, hairColor),
    outfit: resolveId(AVATAR_CATALOG.outfit, avatar.outfit),
    color: resolveId(AVATAR_CATALOG.color, avatar.color),
  };
}

export function serializeAvatar({ hairStyle, hairColor, ...otherParts }: AvatarChoices): Avatar {
  return { ...otherParts, hair: hairStyle + HAIR_SEPARATOR + hairColor };
}
