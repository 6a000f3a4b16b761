import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

import { createRecordingDevice } from '@/lib/recording/native/createRecordingDevice';
import { startRawRecording } from '@/lib/recording/native/startRawRecording';
import type { StartRecording } from '@/lib/recording/types';
import { getVideoFile } from '@/lib/videos/nativePaths';

import { getDevTimeMs } from './devClock';
import greyClip from './greyClip.mp4';

/** Every clip is a copy of a plain grey video, so the export can be tried on a device without a camera. */
export const startSimulatedRecording: StartRecording = (request) =>
  startRawRecording(request, {
    ...createRecordingDevice(request.key),
    startClip: async (fileName) => ({
      startTimeMs: getDevTimeMs(),
      async stop() {
        const { localUri, uri } = await Asset.fromModule(greyClip).downloadAsync();
        await new File(localUri ?? uri).copy(getVideoFile(request.key, fileName));
      },
    }),
  });
