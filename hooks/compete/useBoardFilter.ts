import { create } from 'zustand';

import type { EndpointInput } from '@/core/api/endpoints';

/** Outlives a change of segment. PK and Leaderboard share its activity. */
export const useBoardFilter = create<EndpointInput<'getLeaderboard'>>(() => ({
  activity: 'rope',
  period: 'daily',
  scope: 'everyone',
}));
