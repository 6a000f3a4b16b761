import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { G, Svg } from 'react-native-svg';

import { BADGE_OUTLINES, BADGE_TONES, createBadgeFrame } from '@/assets/art/badges/frames';
import { ArtPaths } from '@/components/ui/ArtPaths';
import type { AchievementGroup, AchievementId } from '@/core/progress/achievements';
import type { VectorArt } from '@/types/vectorArt';

import { BADGE_DESIGNS, type BadgeLayer } from './badgeDesigns';

const LOCKED_BRIGHTNESS = 0.48;

const GROUP_OUTLINES = {
  milestones: BADGE_OUTLINES.hexagon,
  rope: BADGE_OUTLINES.circle,
  arcade: BADGE_OUTLINES.square,
  funSports: BADGE_OUTLINES.shield,
  sportsShow: BADGE_OUTLINES.rosette,
  training: BADGE_OUTLINES.octagon,
};

interface AchievementBadgeProps {
  id: AchievementId;
  group: AchievementGroup;
  isUnlocked: boolean;
  size: number;
}

function convertToGrayscale(color: string | undefined): string | undefined {
  return color?.replace(/^#(..)(..)(..)$/, (_, red: string, green: string, blue: string) => {
    const luma = 0.3 * parseInt(red, 16) + 0.59 * parseInt(green, 16) + 0.11 * parseInt(blue, 16);
    const level = Math.round(luma * LOCKED_BRIGHTNESS);
    return `rgb(${level},${level},${level + 6})`;
  });
}

function desaturateArt(art: VectorArt): VectorArt {
  return art.map((shape) => ({
    ...shape,
    fill: convertToGrayscale(shape.fill),
    stroke: convertToGrayscale(shape.stroke),
  }));
}

export const AchievementBadge = memo(function AchievementBadge({
  id,
  group,
  isUnlocked,
  size,
}: AchievementBadgeProps): ReactElement {
  const [tone, ...emblemLayers] = BADGE_DESIGNS[id];
  const layers: BadgeLayer[] = [
    [createBadgeFrame(GROUP_OUTLINES[group], BADGE_TONES[tone]), 1],
    ...emblemLayers,
  ];
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="-51 -51 102 102">
        {layers.map(([art, scale, x = 0, y = 0, rotationDeg = 0], index) => (
          <G key={index} transform={`translate(${x} ${y}) rotate(${rotationDeg}) scale(${scale})`}>
            <ArtPaths art={isUnlocked ? art : desaturateArt(art)} />
          </G>
        ))}
      </Svg>
    </View>
  );
});
