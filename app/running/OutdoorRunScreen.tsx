import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { OutdoorRunFlow } from '@/components/running/OutdoorRunFlow';
import { StepAccessView } from '@/components/running/StepAccessView';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useStepSource } from '@/hooks/running/useStepSource';

export function OutdoorRunScreen(): ReactElement {
  const { t } = useTranslation();
  const { query, requestAccess } = useStepSource();
  const [runIndex, setRunIndex] = useState(0);

  if (!query.data) {
    return (
      <Screen title={t('running.outdoorRun.title')}>
        <QueryState query={query}>{() => null}</QueryState>
      </Screen>
    );
  }
  const { stepSource, access } = query.data;
  if (access !== 'granted') return <StepAccessView access={access} onRetry={requestAccess} />;
  return (
    <OutdoorRunFlow key={runIndex} stepSource={stepSource} onRestart={() => setRunIndex(runIndex + 1)} />
  );
}
