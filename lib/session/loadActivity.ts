import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { ActivityId } from '@/core/activities/ids';
import { RULES_LOADERS } from '@/core/activities/rulesRegistry';
import type { ActivityDefinition, ActivityRules } from '@/core/activities/types';
import type { PoseSource } from '@/lib/camera/types';
import { getServices } from '@/lib/services';
import { OVERLAY_LOADERS } from '@/overlays/overlayRegistry';
import type { ActivityOverlay } from '@/overlays/types';

import { setupOptionsStore } from './setupOptions';

export interface LoadedActivity {
  activityId: ActivityId;
  definition: ActivityDefinition;
  rules: ActivityRules;
  overlay: ActivityOverlay;
  poseSource: PoseSource;
}

export async function loadActivity(activityId: ActivityId): Promise<LoadedActivity> {
  if (activityId === 'outdoor-run') throw new Error(`activityId ${activityId} is not a camera activity`);
  const [rules, overlay] = [RULES_LOADERS[activityId](), OVERLAY_LOADERS[activityId]()];
  const [poseSource] = await Promise.all([
    getServices().loadPoseSource(),
    setupOptionsStore.persist.rehydrate(),
  ]);
  return { activityId, definition: ACTIVITY_DEFINITIONS[activityId], rules, overlay, poseSource };
}
