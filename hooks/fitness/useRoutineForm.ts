import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getDominantCategory, hasPremiumMove } from '@/core/fitness/routineProperties';
import { createRoutineFormSchema, findSequenceError, type RoutineFormValues } from '@/core/input/routineForm';
import type { Routine } from '@/core/schemas/routine';
import { useContent } from '@/hooks/data/useContent';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';
import { saveRecord } from '@/lib/db/recordStore';
import { showToast } from '@/lib/ui/toast';

interface RoutineForm {
  form: UseFormReturn<RoutineFormValues>;
  isSaving: boolean;
  submitForm(): void;
}

/** Saving replaces `savedRoutine` and goes back, or without one creates a routine and opens it. */
export function useRoutineForm(defaultValues: RoutineFormValues, savedRoutine?: Routine): RoutineForm {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const catalogMoves = useContent('moves');
  const runGatedAction = usePremiumGate();
  const [routineId] = useState(() => savedRoutine?.id ?? randomUUID());
  const form = useForm({ defaultValues, resolver: zodResolver(createRoutineFormSchema(t)) });
  const disableGuard = useUnsavedChangesGuard(form.formState.isDirty);

  const { mutate, isPending } = useMutation({
    mutationFn: (values: RoutineFormValues) =>
      saveRecord('routine', {
        ...values,
        id: routineId,
        category: getDominantCategory(values, catalogMoves),
        createdAt: savedRoutine?.createdAt ?? new Date().toISOString(),
      }),
    onSuccess() {
      disableGuard();
      if (savedRoutine) navigation.goBack();
      else navigation.dispatch(StackActions.replace('Routine', { routineId }));
    },
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

  const submitForm = form.handleSubmit((values) => {
    const errorMessage = findSequenceError(values, catalogMoves, t);
    if (errorMessage) showToast(errorMessage, 'error');
    else runGatedAction(() => mutate(values), hasPremiumMove(values, catalogMoves, savedRoutine));
  });

  return { form, isSaving: isPending, submitForm: () => void submitForm() };
}
