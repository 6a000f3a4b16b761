import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { loadActivity } from '@/lib/session/loadActivity';

import { ActivityPhases } from './ActivityPhases';
import type { ActivityFlowProps } from './types';

/** Setup, Session and Result of one camera activity. Any screen can render it as its whole content. */
export function ActivityFlow({ activityId, ...props }: ActivityFlowProps): ReactElement {
  const query = useQuery({
    queryKey: ['activity', activityId],
    queryFn: () => loadActivity(activityId),
    staleTime: 'static',
    structuralSharing: false,
  });
  if (query.data) return <ActivityPhases key={activityId} activity={query.data} {...props} />;
  return (
    <Screen title="">
      <QueryState query={query}>{() => null}</QueryState>
    </Screen>
  );
}
