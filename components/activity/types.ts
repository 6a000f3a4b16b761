import type { ReactNode } from 'react';

import type { ActivityId } from '@/core/activities/ids';
import type { SessionRecord } from '@/core/schemas/session';
import type { SessionOptions } from '@/hooks/activity/useSessionController';
import type { SessionOutcome } from '@/lib/db/sessionStore';
import type { SessionController } from '@/lib/session/sessionController';

export interface ActivityFlowProps extends SessionOptions {
  activityId: ActivityId;

  /** Replaces the activity's name, for example with that of a routine. */
  title?: string;

  /** Replaces Again on Result, for the button and for the held pose. */
  primaryAction?: { label: string; onPress(): void };

  /** Replaces the how-to text in Setup's panel. */
  renderSetupContent?(controller: SessionController): ReactNode;

  /** Mounted over the scene in every phase, below Setup's panel and Result. */
  renderSessionLayer?(controller: SessionController): ReactNode;

  /** A button in the bottom left corner, while the session is not paused. */
  renderSessionButton?(controller: SessionController): ReactNode;

  /** Replaces Result's large number. */
  renderResultHeadline?(record: SessionRecord, outcome: SessionOutcome): ReactNode;

  /** Appears on Result below the headline. */
  renderResultSection?(record: SessionRecord): ReactNode;

  /** Appears on Result below the figures. */
  renderResultDetails?(record: SessionRecord): ReactNode;
}
