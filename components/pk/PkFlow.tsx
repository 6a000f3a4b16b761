import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { SetupHint } from '@/components/activity/SetupHint';
import { PlayerRow } from '@/components/compete/PlayerRow';
import { PartyMusic } from '@/components/party/PartyMusic';
import { StageResult } from '@/components/party/StageResult';
import type { PkTarget } from '@/core/competition/pk';
import { getDefaultMode } from '@/core/session/createSettings';
import { saveStageStars } from '@/lib/party/saveStageStars';

import { PkComparison } from './PkComparison';
import { PkVerdict } from './PkVerdict';

export function PkFlow({ targetId, target }: { targetId: string; target: PkTarget }): ReactElement {
  const { t } = useTranslation();
  const { activity, player, value, seed, timeline } = target;

  return (
    <ActivityFlow
      activityId={activity}
      fixedSettings={{
        ...getDefaultMode(activity),
        playerMode: 'solo',
        seed,
        pkTargetId: targetId,
        rivalTimeline: timeline,
      }}
      renderSetupContent={(controller) => (
        <>
          <PlayerRow player={player} subtitle={t('pk.recordToBeat')} value={value} testID="pk-target" />
          <SetupHint controller={controller} />
        </>
      )}
      onFinish={saveStageStars}
      renderResultSection={(record) => (
        <>
          <PkComparison record={record} target={target} />
          {activity === 'party' && <StageResult record={record} />}
        </>
      )}
      renderSessionLayer={(controller) => <PartyMusic controller={controller} />}
      renderResultHeadline={(record, { isNewRecord }) => (
        <PkVerdict record={record} target={target} isNewRecord={isNewRecord} />
      )}
    />
  );
}
