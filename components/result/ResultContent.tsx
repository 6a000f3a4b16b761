import { useEffect, useEffectEvent, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RopeGradeCard } from '@/components/fitnessTest/RopeGradeCard';
import { LevelUpCelebration } from '@/components/progress/LevelUpCelebration';
import { Text } from '@/components/ui/Text';
import { SessionVideo } from '@/components/videos/SessionVideo';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { getRankingValue, getUnrankedReason } from '@/core/session/ranking';
import { playSoundEffect } from '@/lib/audio/soundEffects';
import { speakText } from '@/lib/audio/speech';
import type { SessionOutcome } from '@/lib/db/sessionStore';

import { LevelCard } from './LevelCard';
import { PaceChart } from './PaceChart';
import { PlayerComparison } from './PlayerComparison';
import { ResultHeadline } from './ResultHeadline';
import { ResultStats } from './ResultStats';

interface ResultContentProps {
  record: SessionRecord;
  outcome: SessionOutcome;
  /** Replaces the large number. */
  headline?: ReactNode;
  section?: ReactNode;
  details?: ReactNode;
}

export function ResultContent({
  record,
  outcome,
  headline,
  section,
  details,
}: ResultContentProps): ReactElement {
  const { t } = useTranslation();
  const { standardMode, textKey } = ACTIVITY_DEFINITIONS[record.activity];
  const unrankedReason = standardMode && getUnrankedReason(record);
  const isLevelUp = outcome.levelAfter > outcome.levelBefore;
  // New badges go above the fold, since the player cannot scroll from a distance.
  const hasNewAchievements = outcome.newAchievements.length > 0;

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
      {section}
      <RopeGradeCard record={record} />
      {record.players === 2 && <PlayerComparison record={record} />}
      <ResultStats record={record} />
      {hasNewAchievements && <LevelCard outcome={outcome} />}
      {details}
      <PaceChart record={record} />
      {!hasNewAchievements && <LevelCard outcome={outcome} />}
      <SessionVideo sessionId={record.id} />
      {unrankedReason && (
        <Text variant="caption" align="center">
          {t(`activity.unranked.${unrankedReason}`)}
        </Text>
      )}
    </>
  );
}
