import type { FitnessCategory } from '@/core/schemas/move';
import type { MoveSequence, PublishedRoutine } from '@/core/schemas/routine';
import { localizeText } from '@/lib/content/localizeText';
import type { StoredRecord } from '@/lib/db/recordQueries';

/** A published routine or one of the user's, with its texts in the current language. */
export interface DisplayedRoutine extends MoveSequence {
  id: string;
  name: string;
  category: FitnessCategory;
  description?: string;
  /** Set for the user's own routine. */
  record?: StoredRecord<'routine'>;
}

export function toDisplayedRoutine(routine: PublishedRoutine | StoredRecord<'routine'>): DisplayedRoutine {
  if ('syncState' in routine) return { ...routine, record: routine };
  return { ...routine, name: localizeText(routine.name), description: localizeText(routine.description) };
}
