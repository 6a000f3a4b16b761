import { useEffect } from 'react';

import { ROUTINES } from '@/core/activities/party/routines';
import { isStageId } from '@/core/activities/party/stages';
import { getPreferences } from '@/lib/preferences';
import { startMusic } from '@/lib/party/startMusic';
import type { SessionController } from '@/lib/session/sessionController';

/** Plays a Party session's track. It does nothing for other activities. */
export function PartyMusic({ controller }: { controller: SessionController }): null {
  useEffect(() => {
    const { activityId, variant } = controller.session.settings;
    if (activityId !== 'party' || !isStageId(variant) || !getPreferences().isSoundEnabled) return undefined;
    return startMusic(controller, ROUTINES[variant].trackId);
  }, [controller]);
  return null;
}
