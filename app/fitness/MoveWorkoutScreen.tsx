import type { ReactElement } from 'react';

import { MissingContentScreen } from '@/components/fitness/MissingContentScreen';
import { WorkoutFlow } from '@/components/fitness/WorkoutFlow';
import { formatMoveVariant } from '@/core/fitness/moveVariant';
import { routineMoveSchema } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { localizeText } from '@/lib/content/localizeText';
import type { ScreenProps } from '@/types/navigation';

/** A workout of one move. */
export function MoveWorkoutScreen({ route }: ScreenProps<{ moveId: string; seconds: string }>): ReactElement {
  const { moveId, seconds } = route.params;
  const move = useContent('moves').find(({ id }) => id === moveId);
  const { data: entry } = routineMoveSchema.safeParse({ moveId, seconds: Number(seconds) });
  if (!move || !entry) return <MissingContentScreen textKey="fitness.move" />;
  return (
    <WorkoutFlow
      title={localizeText(move.name)}
      sequence={{ moves: [entry], rounds: 1 }}
      variant={formatMoveVariant(entry)}
    />
  );
}
