import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Svg } from 'react-native-svg';

import { renderSvgElements } from '@/components/avatar/renderSvgElements';
import { createPosture, type Posture } from '@/core/animation/posture';
import { projectPosture } from '@/core/animation/projectPosture';
import type { Side } from '@/core/pose/types';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { drawAvatar } from '@/overlays/avatar/drawAvatar';
import { drawHeldArt } from '@/overlays/avatar/drawHeldArt';
import type { AvatarExpression } from '@/overlays/avatar/types';
import { drawShapes } from '@/overlays/painter/drawArt';
import type { Transform } from '@/overlays/painter/types';
import type { VectorArt } from '@/types/vectorArt';

type PlacedArt = readonly [VectorArt, Transform];

/** The avatar is `BODY_HEIGHT` tall and stands on the origin, between `props` and `foregroundProps`. */
export interface Illustration {
  posture: Partial<Posture>;
  expression: AvatarExpression;
  props: readonly PlacedArt[];
  foregroundProps?: readonly PlacedArt[];
  heldArt?: { art: VectorArt; size: number; hands: readonly Side[] };
}

const BODY_HEIGHT = 100;

/** Shows the user's own avatar playing a game. */
export function GameIllustration({
  posture,
  expression,
  props,
  foregroundProps = [],
  heldArt,
}: Illustration): ReactElement {
  const appearance = useAppearance();
  const pose = projectPosture(createPosture(posture), { x: 0, floorY: 0, bodyHeight: BODY_HEIGHT });

  return (
    <View aria-hidden>
      <Svg width={124} height={105} viewBox="-80 -130 160 135">
        {renderSvgElements((painter) => {
          for (const [art, transform] of props) drawShapes(painter, art, transform);
          drawAvatar(painter, pose, BODY_HEIGHT, { ...appearance, expression });
          heldArt?.hands.forEach((hand) => drawHeldArt(painter, heldArt.art, heldArt.size, pose, hand));
          for (const [art, transform] of foregroundProps) drawShapes(painter, art, transform);
        })}
      </Svg>
    </View>
  );
}
