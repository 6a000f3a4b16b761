import { type Control, useFieldArray } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { getDefaultDurationSec } from '@/core/fitness/exercises';
import type { RoutineFormValues } from '@/core/input/routineForm';
import type { Move } from '@/core/schemas/move';
import { MAX_ROUTINE_MOVE_COUNT } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import { localizeText } from '@/lib/content/localizeText';
import { showToast } from '@/lib/ui/toast';

export interface RoutineEntry {
  key: string;
  index: number;
  /** Undefined when the operator has withdrawn the move. */
  move: Move | undefined;
  name: string;
  seconds: number;
}

export interface RoutineEntries {
  entries: RoutineEntry[];
  insertMove(move: Move, index: number): void;
  reorderEntry(fromIndex: number, toIndex: number): void;
  setSeconds(index: number, seconds: number): void;
  removeEntry(index: number): void;
}

export function useRoutineEntries(control: Control<RoutineFormValues>): RoutineEntries {
  const { t } = useTranslation();
  const catalogMoves = useContent('moves');
  const runGatedAction = usePremiumGate();
  const fieldArray = useFieldArray({ control, name: 'moves' });
  const entries = fieldArray.fields.map(({ id, moveId, seconds }, index) => {
    const move = catalogMoves.find((candidate) => candidate.id === moveId);
    return {
      key: id,
      index,
      move,
      seconds,
      name: move ? localizeText(move.name) : t('fitness.move.missingTitle'),
    };
  });

  function announcePosition(name: string, index: number, total: number): void {
    AccessibilityInfo.announceForAccessibility(
      t('fitness.builder.position', { name, number: index + 1, total }),
    );
  }

  return {
    entries,
    insertMove(move, index) {
      if (entries.length >= MAX_ROUTINE_MOVE_COUNT) {
        return showToast(t('fitness.builder.tooManyMoves', { maximum: MAX_ROUTINE_MOVE_COUNT }), 'error');
      }
      runGatedAction(() => {
        fieldArray.insert(
          index,
          { moveId: move.id, seconds: getDefaultDurationSec(move.exercise) },
          { shouldFocus: false },
        );
        announcePosition(localizeText(move.name), index, entries.length + 1);
      }, move.premium);
    },
    reorderEntry(fromIndex, toIndex) {
      fieldArray.move(fromIndex, toIndex);
      announcePosition(entries[fromIndex].name, toIndex, entries.length);
    },
    setSeconds: (index, seconds) =>
      fieldArray.update(index, { moveId: fieldArray.fields[index].moveId, seconds }),
    removeEntry: fieldArray.remove,
  };
}
