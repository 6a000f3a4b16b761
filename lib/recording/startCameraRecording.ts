import { createRecordingDevice } from './native/createRecordingDevice';
import { startRawRecording } from './native/startRawRecording';
import type { StartRecording } from './types';

export const startCameraRecording: StartRecording = (request) =>
  startRawRecording(request, createRecordingDevice(request.key));
