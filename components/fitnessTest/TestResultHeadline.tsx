import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import type { FitnessTest } from '@/core/schemas/fitnessTest';
import { speakText } from '@/lib/audio/speech';

import { OverallGrade } from './OverallGrade';

/** `test` is null when no item was measured. */
export function TestResultHeadline({ test }: { test: FitnessTest | null }): ReactElement {
  const { t } = useTranslation();
  const grade = test?.overallGrade;
  useEffect(() => {
    if (grade) void speakText(t('fitnessTest.speech.overall', { grade }));
  }, [grade, t]);

  if (test) return <OverallGrade test={test} />;
  return (
    <EmptyState
      icon="clipboard"
      title={t('fitnessTest.result.emptyTitle')}
      message={t('fitnessTest.result.emptyMessage')}
    />
  );
}
