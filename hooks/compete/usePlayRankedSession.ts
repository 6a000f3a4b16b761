import { useNavigation } from '@react-navigation/native';

import type { ActivityId } from '@/core/activities/ids';
import { STAGE_IDS } from '@/core/activities/party/stages';
import { getDefaultMode } from '@/core/session/createSettings';
import { setupOptionsStore, updateSetupChoices } from '@/lib/session/setupOptions';

/** Returns the function that opens an activity's Setup with the options that leaderboards take. */
export function usePlayRankedSession(): (activityId: ActivityId) => Promise<void> {
  const navigation = useNavigation();
  return async (activityId) => {
    await setupOptionsStore.persist.rehydrate();
    updateSetupChoices(activityId, { ...getDefaultMode(activityId), playerMode: 'solo' });
    if (activityId === 'party') navigation.navigate('PartyStage', { stageId: STAGE_IDS[0] });
    else navigation.navigate('Activity', { activityId });
  };
}
