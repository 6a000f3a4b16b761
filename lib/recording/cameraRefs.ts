import { createRef } from 'react';
import type { CameraVideoOutput } from 'react-native-vision-camera';

// The latest `CameraPreview` fills its platform's ref. A recording outlives the remount after a camera error.
export const videoOutputRef = createRef<CameraVideoOutput>();
export const videoElementRef = createRef<HTMLVideoElement>();
