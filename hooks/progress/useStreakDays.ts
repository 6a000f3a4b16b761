import { useLocalQuery } from '@/hooks/data/useLocalQuery';
import { useProfile } from '@/hooks/profile/useProfile';
import { useToday } from '@/hooks/time/useToday';
import { readStreakDays } from '@/lib/db/progressQueries';

export function useStreakDays(): number {
  const today = useToday();
  const { dailyGoalMin } = useProfile();
  const query = useLocalQuery(['streakDays', today, dailyGoalMin], (executor) =>
    readStreakDays(executor, today, dailyGoalMin),
  );
  return query.data ?? 0;
}
