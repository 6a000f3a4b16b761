import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import { useStore } from 'zustand';

import { renderSvgElements } from '@/components/avatar/renderSvgElements';
import type { PosePreviewProps } from '@/lib/camera/types';

import { drawSimulatedImage } from './drawSimulatedImage';
import { emitFrame, FRAME_INTERVAL_MS, simulatedFrameStore } from './frameEmitter';

const IMAGE_HEIGHT = 1000;

export function SimulatedPreview({ onStatusChange }: PosePreviewProps): ReactElement {
  const frame = useStore(simulatedFrameStore);
  const size = { width: IMAGE_HEIGHT * frame.aspectRatio, height: IMAGE_HEIGHT };
  const reportReady = useEffectEvent(() => onStatusChange({ state: 'ready' }));

  useEffect(() => {
    reportReady();
    const timer = setInterval(emitFrame, FRAME_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  return (
    <View aria-hidden testID="simulated-camera" style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${size.width} ${size.height}`} preserveAspectRatio="none">
        {renderSvgElements((painter) => drawSimulatedImage(painter, frame, size))}
      </Svg>
    </View>
  );
}
