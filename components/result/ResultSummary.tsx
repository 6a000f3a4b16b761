import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';

import type { SessionRecord } from '@/core/schemas/session';
import { playSoundEffect } from '@/lib/audio/soundEffects';
import { speakText } from '@/lib/audio/speech';
import type { SessionOutcome } from '@/lib/db/sessionStore';
import { describeResult, hasBeatenRecord } from '@/lib/session/describeResult';

import { ResultHeadline } from './ResultHeadline';

interface ResultSummaryProps {
  record: SessionRecord;
  outcome: SessionOutcome;
  /** Replaces the large number. */
  headline?: ReactNode;
}

/** What the player sees and hears from a distance. */
export function ResultSummary({ record, outcome, headline }: ResultSummaryProps): ReactElement {
  const isLevelUp = outcome.levelAfter > outcome.levelBefore;

  const announceResult = useEffectEvent(() => {
    if (isLevelUp) void playSoundEffect('levelUp');
    else if (!headline && hasBeatenRecord(record, outcome)) void playSoundEffect('record');
    if (!headline) void speakText(describeResult(record, outcome));
  });
  useEffect(() => announceResult(), []);

  return <>{headline ?? <ResultHeadline record={record} outcome={outcome} />}</>;
}
