import { POSE_COLOR, TARGET_STYLES } from '@/assets/art/party';
import type { Move } from '@/core/activities/party/moves';

export function getMoveColor({ kind, targets }: Move): string {
  return kind === 'targets' ? TARGET_STYLES[targets.length - 1].color : POSE_COLOR;
}
