import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { Plan } from '@/core/schemas/plan';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import { localizeText } from '@/lib/content/localizeText';
import { joinPlan, quitPlan } from '@/lib/fitness/enrollmentStore';
import { requestConfirmation } from '@/lib/ui/confirmation';
import { showToast } from '@/lib/ui/toast';

import { useCurrentPlan } from './useCurrentPlan';

interface EnrollmentActions {
  isSaving: boolean;
  /** Asks first when another plan is active. */
  requestJoin(): void;
  requestQuit(): void;
}

export function useEnrollmentActions(plan: Plan): EnrollmentActions {
  const { t } = useTranslation();
  const current = useCurrentPlan();
  const runGatedAction = usePremiumGate();
  const { mutate, isPending } = useMutation({
    mutationFn: (runAction: () => Promise<void>) => runAction(),
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });

  async function confirmJoin(): Promise<void> {
    const isConfirmed =
      current?.state !== 'active' ||
      (await requestConfirmation({
        title: t('plans.switchTitle'),
        message: t('plans.switchMessage', { name: localizeText(current.plan.name) }),
        confirmLabel: t('plans.switch'),
      }));
    if (!isConfirmed) return;
    await joinPlan(plan.id);
    showToast(t('plans.joined'), 'success');
  }

  async function confirmQuit(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('plans.quitTitle'),
      message: t('plans.quitMessage'),
      confirmLabel: t('plans.quit'),
      isDestructive: true,
    });
    if (isConfirmed && current) await quitPlan(current.enrollment);
  }

  return {
    isSaving: isPending,
    requestJoin: () => runGatedAction(() => mutate(confirmJoin), plan.premium),
    requestQuit: () => mutate(confirmQuit),
  };
}
