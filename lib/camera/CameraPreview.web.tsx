import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useRef,
} from 'react';

import { videoElementRef } from '@/lib/recording/cameraRefs';

import type { CameraPreviewProps } from './types';
import { runCamera } from './web/runCamera';

const VIDEO_STYLE: CSSProperties = {
  position: 'absolute',
  width: '100%',
  height: '100%',
  objectFit: 'cover',
  transform: 'scaleX(-1)',
};

export function CameraPreview(props: CameraPreviewProps): ReactElement {
  const videoRef = useRef<HTMLVideoElement>(null);
  const getProps = useEffectEvent(() => props);
  useImperativeHandle(videoElementRef, () => videoRef.current!, []);

  useEffect(() => {
    const controller = new AbortController();
    void runCamera(videoRef.current!, () => getProps(), controller);
    return () => controller.abort();
  }, [props.facing]);

  return (
    <video
      ref={videoRef}
      style={VIDEO_STYLE}
      aria-hidden
      autoPlay
      muted
      playsInline
      disablePictureInPicture
    />
  );
}
