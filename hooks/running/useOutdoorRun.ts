import { useEffect, useState } from 'react';

import { OUTDOOR_RUN_RULES, type OutdoorRunState } from '@/core/activities/outdoorRun/rules';
import { createSettings } from '@/core/session/createSettings';
import { useProfile } from '@/hooks/profile/useProfile';
import { createRunControls, type RunControls } from '@/lib/running/runControls';
import type { StepSource } from '@/lib/running/stepSource';
import { createSessionController, type SessionController } from '@/lib/session/sessionController';

export interface OutdoorRun extends RunControls {
  controller: SessionController<OutdoorRunState>;
}

/** One run for the lifetime of the component; unmounting saves it. */
export function useOutdoorRun(stepSource: StepSource): OutdoorRun {
  const { heightCm, weightKg } = useProfile();
  const [run] = useState(() => {
    const controller = createSessionController(
      createSettings('outdoor-run', { heightCm, weightKg }),
      OUTDOOR_RUN_RULES,
    );
    return { controller, ...createRunControls(controller, stepSource) };
  });
  useEffect(() => run.controller.connect(), [run]);
  return run;
}
