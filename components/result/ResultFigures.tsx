import type { ReactElement, ReactNode } from 'react';

import { RopeGradeCard } from '@/components/fitnessTest/RopeGradeCard';
import { LevelUpCelebration } from '@/components/progress/LevelUpCelebration';
import { Text } from '@/components/ui/Text';
import { SessionVideo } from '@/components/videos/SessionVideo';
import type { SessionRecord } from '@/core/schemas/session';
import type { SessionOutcome } from '@/lib/db/sessionStore';
import { formatUnrankedReason } from '@/lib/session/formatSession';

import { LevelCard } from './LevelCard';
import { PaceChart } from './PaceChart';
import { PlayerComparison } from './PlayerComparison';
import { ResultStats } from './ResultStats';

interface ResultFiguresProps {
  record: SessionRecord;
  outcome: SessionOutcome;
  section?: ReactNode;
  details?: ReactNode;
}

export function ResultFigures({ record, outcome, section, details }: ResultFiguresProps): ReactElement {
  const unrankedReason = formatUnrankedReason(record);
  // New badges go above the fold, since the player cannot scroll from a distance.
  const hasNewAchievements = outcome.newAchievements.length > 0;

  return (
    <>
      {outcome.levelAfter > outcome.levelBefore && <LevelUpCelebration level={outcome.levelAfter} />}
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
          {unrankedReason}
        </Text>
      )}
    </>
  );
}
