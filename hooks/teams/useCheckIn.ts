import { useIsFocused } from '@react-navigation/native';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useToday } from '@/hooks/time/useToday';
import { refreshServerQueries } from '@/lib/api/serverQueries';
import { submitCheckIn } from '@/lib/teams/submitCheckIn';

export function useCheckIn(teamId: string): UseMutationResult<void, Error, void> {
  const mutation = useMutation({ mutationFn: () => submitCheckIn(teamId), onSettled: refreshServerQueries });
  const { reset } = mutation;
  const today = useToday();
  const isFocused = useIsFocused();
  // A refusal is outdated after midnight, and after a visit to another screen, which may be a session.
  useEffect(() => reset(), [reset, today, isFocused]);
  return mutation;
}
