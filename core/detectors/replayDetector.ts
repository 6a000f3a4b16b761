import { createPlayerAssigner } from '@/core/pose/playerAssigner';

export function replayDetector(createDetector, frames, playerCount = 1) {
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
