import type { ReactElement } from 'react';

import { gradeRopeSession } from '@/core/fitnessTest/gradeRopeSession';
import { getTestSubject } from '@/core/fitnessTest/grading';
import type { SessionRecord } from '@/core/schemas/session';
import { useTestFormat } from '@/hooks/fitnessTest/useTestFormat';
import { useProfile } from '@/hooks/profile/useProfile';

import { ItemResultCard } from './ItemResultCard';

/** The fitness test's grade for a minor's minute of rope; any other session renders nothing. */
export function RopeGradeCard({ record }: { record: SessionRecord }): ReactElement | null {
  const profile = useProfile();
  const { formatSubject } = useTestFormat();
  const result = gradeRopeSession(record, profile);
  return (
    result && (
      <ItemResultCard title={formatSubject(getTestSubject(profile, record.localDate))} result={result} />
    )
  );
}
