import { POSE_COLOR, TARGET_STYLES } from '@/assets/art/party';

export function getMoveColor({ kind, targets }) {
  return kind === 'targets' ? TARGET_STYLES[targets.length - 1].color : POSE_COLOR;
}
