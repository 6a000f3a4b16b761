import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityFlow } from '@/components/activity/ActivityFlow';
import { getStageRewards, type StageRewards } from '@/core/activities/party/progress';
import { ROUTINES } from '@/core/activities/party/routines';
import type { StageId } from '@/core/activities/party/stages';
import type { PartyProgress } from '@/core/schemas/partyProgress';
import type { SessionRecord } from '@/core/schemas/session';
import { saveStageStars } from '@/lib/party/saveStageStars';

import { PartyMusic } from './PartyMusic';
import { StageResult } from './StageResult';

interface StageFlowProps {
  stageId: StageId;
  progress: readonly PartyProgress[];
}

/** Setup, Session and Result of an unlocked stage. */
export function StageFlow({ stageId, progress }: StageFlowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [replayCount, setReplayCount] = useState(0);
  const [rewards, setRewards] = useState<StageRewards>();
  const nextStageId = rewards?.nextStageId;

  // The session keeps this function from its creation, so `progress` is what the player had before it.
  async function saveStars(record: SessionRecord): Promise<void> {
    await saveStageStars(record);
    setRewards(getStageRewards(progress, stageId, record.statistics.stars));
  }

  function replayStage(): void {
    setRewards(undefined);
    setReplayCount(replayCount + 1);
  }

  return (
    <ActivityFlow
      key={replayCount}
      activityId="party"
      title={t(`party.tracks.${ROUTINES[stageId].trackId}`)}
      fixedSettings={{ variant: stageId }}
      onFinish={saveStars}
      primaryAction={
        nextStageId && {
          label: t('party.result.nextStage'),
          onPress: () => navigation.navigate('PartyStage', { stageId: nextStageId }),
        }
      }
      renderSessionLayer={(controller) => <PartyMusic controller={controller} />}
      renderResultSection={(record) => (
        <StageResult record={record} rewards={rewards} onPlayAgain={nextStageId && replayStage} />
      )}
    />
  );
}
