import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { LevelUpCelebration } from '@/components/progress/LevelUpCelebration';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue } from '@/core/session/ranking';
import { playSoundEffect } from '@/lib/audio/soundEffects';
import { speakText } from '@/lib/audio/speech';
import type { SessionOutcome } from '@/lib/db/sessionStore';

import { ResultHeadline } from './ResultHeadline';

interface ResultSummaryProps {
  record: SessionRecord;
  outcome: SessionOutcome;
  /** Replaces the large number. */
  headline?: ReactNode;
}

/** What the player sees and hears from a distance. */
export function ResultSummary({ record, outcome, headline }: ResultSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { textKey } = ACTIVITY_DEFINITIONS[record.activity];
  const isLevelUp = outcome.levelAfter > outcome.levelBefore;

  const announceResult = useEffectEvent(() => {
    const hasBeatenRecord = !headline && outcome.isNewRecord && outcome.previousBest !== null;
    if (isLevelUp) void playSoundEffect('levelUp');
    else if (hasBeatenRecord) void playSoundEffect('record');
    if (headline) return;
    const values = { value: getRankingValue(record), unit: t(`${textKey}.unit`) };
    void speakText(t(hasBeatenRecord ? 'activity.result.spokenRecord' : 'activity.result.spoken', values));
  });
  useEffect(() => announceResult(), []);

  return (
    <>
      {isLevelUp && <LevelUpCelebration level={outcome.levelAfter} />}
      {headline ?? <ResultHeadline record={record} outcome={outcome} />}
    </>
  );
}
