import type { ReactElement } from 'react';

import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import type { Move } from '@/core/schemas/move';

import { DemonstrationThumbnail } from './DemonstrationThumbnail';

interface MoveThumbnailProps {
  /** Without a move, the avatar stands at rest. */
  move: Pick<Move, 'exercise'> | undefined;
  size: number;
}

export function MoveThumbnail({ move, size }: MoveThumbnailProps): ReactElement {
  return <DemonstrationThumbnail demonstration={DEMONSTRATIONS[move?.exercise ?? 'rest']} size={size} />;
}
