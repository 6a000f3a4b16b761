import type { RoutineMove } from '@/core/schemas/routine';

/** No routine id, which is the variant of any other workout, has an underscore. */
const SEPARATOR = '_';

/** Returns the session variant of a workout of one move. */
export function formatMoveVariant({ moveId, seconds }: RoutineMove): string {
  return moveId + SEPARATOR + seconds;
}

export function isVariantOfMove(variant: string, moveId: string): boolean {
  return variant.startsWith(moveId + SEPARATOR);
}
