import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { StageFlow } from '@/components/party/StageFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { isStageUnlocked } from '@/core/activities/party/progress';
import { isStageId } from '@/core/activities/party/stages';
import { useRecords } from '@/hooks/data/useRecords';
import type { ScreenProps } from '@/types/navigation';

export function PartyStageScreen({ route }: ScreenProps<{ stageId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useRecords('partyProgress');
  const { stageId } = route.params;
  if (query.data && isStageId(stageId) && isStageUnlocked(query.data, stageId))
    return <StageFlow key={stageId} stageId={stageId} progress={query.data} />;

  const reason = isStageId(stageId) ? 'locked' : 'unknown';
  return (
    <Screen title={t('party.title')}>
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon={reason === 'locked' ? 'lock-closed' : 'help'}
            title={t(`party.${reason}.title`)}
            message={t(`party.${reason}.message`)}
            action={{
              label: t('party.showStages'),
              onPress: () => navigation.dispatch(StackActions.popTo('Party')),
            }}
          />
        )}
      </QueryState>
    </Screen>
  );
}
