import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { renderSvgElements } from '@/components/avatar/renderSvgElements';
import { RADII } from '@/constants/theme';
import type { Demonstration } from '@/core/animation/demonstration';
import { useProfile } from '@/hooks/profile/useProfile';
import { DEMONSTRATION_BACKGROUND, drawDemonstrationStill } from '@/overlays/demonstration/drawDemonstration';

/** Inside a view box of 100 by 100. */
const FIGURE_RECT = { x: 5, y: 6, width: 90, height: 90 };

interface DemonstrationThumbnailProps {
  demonstration: Demonstration;
  size: number;
}

export const DemonstrationThumbnail = memo(function DemonstrationThumbnail({
  demonstration,
  size,
}: DemonstrationThumbnailProps): ReactElement {
  const { avatar } = useProfile();
  return (
    <View
      aria-hidden
      style={{
        backgroundColor: DEMONSTRATION_BACKGROUND,
        borderRadius: RADII.small,
        width: size,
        height: size,
      }}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {renderSvgElements((painter) => drawDemonstrationStill(painter, demonstration, FIGURE_RECT, avatar))}
      </Svg>
    </View>
  );
});
