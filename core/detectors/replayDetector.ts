import { createPlayerAssigner } from '@/core/pose/playerAssigner';
import type { PoseFrame } from '@/core/pose/types';

import type { Detector, RepetitionEvent } from './types';

/** Passes `frames` through player assignment and one detector per player; the result is by player index. */
export function replayDetector(
  createDetector: () => Detector,
  frames: readonly PoseFrame[],
  playerCount: 1 | 2 = 1,
): RepetitionEvent[][] {
  const assigner = createPlayerAssigner(playerCount);
  const posesByFrame = frames.map((frame) => assigner.assignPlayers(frame, true));
  return Array.from({ length: playerCount }, (_, playerIndex) => {
    const detector = createDetector();
    return frames
      .flatMap(({ timestampMs }, frameIndex) => {
        const pose = posesByFrame[frameIndex][playerIndex];
        return pose ? detector.processPose(pose, timestampMs) : [];
      })
      .filter((event) => event.type === 'repetition');
  });
}
