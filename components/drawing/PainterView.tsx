import { Canvas, createPicture, Picture, Skia } from '@shopify/react-native-skia';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState, type ReactElement } from 'react';
import { useAnimatedReaction, useSharedValue } from 'react-native-reanimated';

import { useAnimationFrames } from '@/hooks/ui/useAnimationFrames';
import { SKIA_RESOURCES_QUERY } from '@/lib/drawing/skiaResourcesQuery';
import { createSkiaPainter } from '@/overlays/painter/skiaPainter';

import type { PainterViewProps } from './types';

const LAYER_SCALE = 2;

/** A transparent surface that is redrawn at display rate. The JS thread records each picture for the UI thread. */
export function PainterView({ size, draw }: PainterViewProps): ReactElement {
  const { data: resources } = useQuery({ ...SKIA_RESOURCES_QUERY, throwOnError: true });
  // Each recorder reports 1 MB to the garbage collector, so one serves every frame.
  const [recorder] = useState(() => Skia.PictureRecorder());
  const [emptyPicture] = useState(() => createPicture(() => undefined));
  const picture = useSharedValue(emptyPicture);

  useEffect(() => resources?.layers.clear, [resources]);
  useAnimationFrames(() => {
    if (!resources) return;
    draw(createSkiaPainter(resources, recorder.beginRecording({ x: 0, y: 0, ...size }), LAYER_SCALE));
    picture.set(recorder.finishRecordingAsPicture());
  });
  // The UI runtime's collector cannot see a picture's size. Only that thread can dispose of one without a race.
  useAnimatedReaction(
    () => picture.get(),
    (current, previous) => {
      if (previous !== current) previous?.dispose();
    },
  );
  // A new element would make Skia read `picture` on the JS thread again.
  const content = useMemo(() => <Picture picture={picture} />, [picture]);

  return <Canvas style={size}>{content}</Canvas>;
}
