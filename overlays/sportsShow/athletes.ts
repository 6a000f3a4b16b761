import { OUTFIT_TONES } from '@/assets/art/avatar/palettes';
import { AVATAR_CATALOG, parseAvatar, type AvatarChoices } from '@/core/avatar/catalog';

import { getAppearance } from '../avatar/getAppearance';
import type { Appearance, Scene } from '../types';

const RIVAL_NAME_COUNT = 8;
/** Neighbouring colours of the catalogue are hard to tell apart from a distance. */
const COLOR_STEP = 2;

function getColorName({ appearance }: Scene, athleteIndex: number): AvatarChoices['color'] {
  const colors = AVATAR_CATALOG.color;
  return colors[
    (colors.indexOf(parseAvatar(appearance.avatar).color) + COLOR_STEP * athleteIndex) % colors.length
  ];
}

/** The colour of the athlete's outfit, equipment and markers; no two athletes share one. */
export function getAthleteColor(scene: Scene, athleteIndex: number): string {
  return OUTFIT_TONES[getColorName(scene, athleteIndex)].base;
}

export function getAthleteAppearance(scene: Scene, athleteIndex: number): Appearance {
  const { avatar, hasCrown } = getAppearance(scene, athleteIndex);
  return { avatar: { ...avatar, color: getColorName(scene, athleteIndex) }, hasCrown };
}

export function getAthleteName({ session, translate }: Scene, athleteIndex: number): string {
  const nameIndex = (session.settings.seed + athleteIndex) % RIVAL_NAME_COUNT;
  return translate({ key: athleteIndex === 0 ? 'sportsShow.you' : `sportsShow.rivals.${nameIndex}` });
}
