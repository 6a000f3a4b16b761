import { Canvas, createPicture, Picture } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { useEffect, type ReactElement } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/hooks/useAnimationFrames';
import { SKIA_RESOURCES_QUERY } from '@/lib/drawing/skiaResourcesQuery';
import { createSkiaPainter } from '@/overlays/painter/skiaPainter';

import type { PainterViewProps } from './types';

const LAYER_SCALE = 2;
const EMPTY_PICTURE = createPicture(() => undefined);

/**
 * A transparent surface that is redrawn at display rate. The JS thread records each picture and the UI thread
 * draws it, so pictures are left to the garbage collector: disposing of one would race with that thread.
 */
export function PainterView({ size, draw }: PainterViewProps): ReactElement {
  const { data: resources } = useQuery({ ...SKIA_RESOURCES_QUERY, throwOnError: true });
  const picture = useSharedValue(EMPTY_PICTURE);
  useEffect(() => resources?.layers.clear, [resources]);
  useAnimationFrames(() => {
    if (resources)
      picture.set(createPicture((canvas) => draw(createSkiaPainter(resources, canvas, LAYER_SCALE)), size));
  });

  return (
    <Canvas style={size}>
      <Picture picture={picture} />
    </Canvas>
  );
}
