import { getRecordingPermissionsAsync } from 'expo-audio';

import { MANIFEST_FILE_NAME, REPLAY_LOG_FILE_NAME, SOUND_FILE_NAME } from '@/lib/videos/fileNames';
import { getVideoFile } from '@/lib/videos/nativePaths';
import type { VideoKey } from '@/lib/videos/types';

import { openMicrophone } from './openMicrophone';
import { startCameraClip } from './startCameraClip';
import type { RecordingDevice } from './types';

export function createRecordingDevice(key: VideoKey): RecordingDevice {
  const logFile = getVideoFile(key, REPLAY_LOG_FILE_NAME);
  logFile.create({ intermediates: true });
  return {
    startClip: (fileName, onError) => startCameraClip(getVideoFile(key, fileName), onError),
    openMicrophone: async () => ((await getRecordingPermissionsAsync()).granted ? openMicrophone() : null),
    appendToLog: (text) => logFile.write(text, { append: true }),
    writeSound: (wavBytes) => getVideoFile(key, SOUND_FILE_NAME).write(wavBytes),
    writeManifest: (manifest) => getVideoFile(key, MANIFEST_FILE_NAME).write(JSON.stringify(manifest)),
  };
}
