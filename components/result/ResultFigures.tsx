import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { RopeGradeCard } from '@/components/fitnessTest/RopeGradeCard';
import { Text } from '@/components/ui/Text';
import { SessionVideo } from '@/components/videos/SessionVideo';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import type { SessionRecord } from '@/core/schemas/session';
import { getUnrankedReason } from '@/core/session/ranking';
import type { SessionOutcome } from '@/lib/db/sessionStore';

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
  const { t } = useTranslation();
  const unrankedReason = ACTIVITY_DEFINITIONS[record.activity].standardMode && getUnrankedReason(record);
  // New badges go above the fold, since the player cannot scroll from a distance.
  const hasNewAchievements = outcome.newAchievements.length > 0;

  return (
    <>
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
