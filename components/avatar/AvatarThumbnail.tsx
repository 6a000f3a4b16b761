import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { applyOpacity } from '@/constants/theme';
import { STANDING_POSTURE } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Avatar } from '@/core/schemas/profile';
import { drawAvatar } from '@/overlays/avatar/drawAvatar';
import { getAvatarStyle } from '@/overlays/avatar/getAvatarStyle';

import { renderSvgElements } from './renderSvgElements';

const BODY_HEIGHT = 100;
const STANDING_POSE = projectPosture(STANDING_POSTURE, { x: 0, floorY: 0, bodyHeight: BODY_HEIGHT });
const VIEW_BOXES = { portrait: '-24 -120 48 48', figure: '-64 -122 128 128' } as const;

interface AvatarThumbnailProps {
  avatar: Avatar;
  size: number;
  hasCrown?: boolean;
  /** `portrait` shows the head and shoulders on a disc, and `figure` the whole body. */
  crop?: keyof typeof VIEW_BOXES;
}

export const AvatarThumbnail = memo(function AvatarThumbnail({
  avatar,
  size,
  hasCrown,
  crop = 'portrait',
}: AvatarThumbnailProps): ReactElement {
  const backgroundColor = applyOpacity(getAvatarStyle(avatar).outfitTone.base, 0.32);
  return (
    <View
      aria-hidden
      style={[
        { width: size, height: size },
        crop === 'portrait' && { backgroundColor, borderRadius: size / 2, overflow: 'hidden' },
      ]}
    >
      <Svg width={size} height={size} viewBox={VIEW_BOXES[crop]}>
        {renderSvgElements((painter) =>
          drawAvatar(painter, STANDING_POSE, BODY_HEIGHT, { avatar, hasCrown }),
        )}
      </Svg>
    </View>
  );
});
