import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { MoveBreakdown } from '@/components/fitness/MoveBreakdown';
import { RopeGradeCard } from '@/components/fitnessTest/RopeGradeCard';
import { SessionTestCard } from '@/components/fitnessTest/SessionTestCard';
import { ChallengeButton } from '@/components/pk/ChallengeButton';
import { PaceChart } from '@/components/result/PaceChart';
import { PlayerComparison } from '@/components/result/PlayerComparison';
import { ResultStats } from '@/components/result/ResultStats';
import { Card } from '@/components/ui/Card';
import { Notice } from '@/components/ui/Notice';
import { Pill } from '@/components/ui/Pill';
import { Text } from '@/components/ui/Text';
import { SessionVideo } from '@/components/videos/SessionVideo';
import { SPACING } from '@/constants/theme';
import { isRecordSession } from '@/core/competition/leaderboard';
import { useBestResult } from '@/hooks/history/useBestResult';
import type { StoredRecord } from '@/lib/db/recordQueries';
import { formatMainFigure } from '@/lib/history/formatMainFigure';
import { formatMode, formatUnrankedReason } from '@/lib/session/formatSession';

import { ActivityArtwork } from './ActivityArtwork';
import { SyncStateLabel } from './SyncStateLabel';

export function SessionDetails({ session }: { session: StoredRecord<'session'> }): ReactElement {
  const { t } = useTranslation();
  const { value, unit } = formatMainFigure(session);
  const unrankedReason = formatUnrankedReason(session);
  const isPersonalBest = useBestResult(session).data?.id === session.id;
  return (
    <>
      <Card style={styles.summary}>
        <ActivityArtwork activityId={session.activity} size={64} />
        <Text variant="hero">{value}</Text>
        <Text color="textSecondary">{[unit, formatMode(session)].filter(Boolean).join(' · ')}</Text>
        {isPersonalBest && (
          <Pill label={t('history.personalBest')} tone="gold" icon="trophy" style={styles.pill} />
        )}
        <SyncStateLabel syncState={session.syncState} />
      </Card>
      {session.syncState === 'rejected' && <Notice tone="warning" message={t('history.rejected')} />}
      {session.players === 2 && <PlayerComparison record={session} />}
      {session.activity === 'fitness-test' && <SessionTestCard sessionId={session.id} />}
      <RopeGradeCard record={session} />
      <ResultStats record={session} />
      {session.activity === 'workout' && <MoveBreakdown record={session} />}
      <PaceChart record={session} />
      <SessionVideo sessionId={session.id} />
      {unrankedReason && <Notice message={unrankedReason} />}
      {isRecordSession(session) && <ChallengeButton record={session} />}
    </>
  );
}

const styles = StyleSheet.create({
  summary: { alignItems: 'center', gap: SPACING.sm },
  pill: { alignSelf: 'center' },
});
