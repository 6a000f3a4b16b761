import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useRef } from 'react';

import type { StepSource, StepSourceAccess } from '@/lib/running/stepSource';
import { getServices } from '@/lib/services';

export interface CheckedStepSource {
  stepSource: StepSource;
  access: StepSourceAccess;
}

/** Prompts once, and again on `requestAccess`. A refusal is checked silently whenever the app returns. */
export function useStepSource(): { query: UseQueryResult<CheckedStepSource>; requestAccess(): void } {
  // Android's prompt itself sends the app to the background, so prompting on every return would loop.
  const canPromptRef = useRef(true);
  const query = useQuery({
    queryKey: ['stepSource'],
    async queryFn(): Promise<CheckedStepSource> {
      const canPrompt = canPromptRef.current;
      canPromptRef.current = false;
      const stepSource = await getServices().loadStepSource();
      return { stepSource, access: await stepSource.checkAccess(canPrompt) };
    },
    gcTime: 0,
    staleTime: ({ state }) => (state.data?.access === 'granted' ? Infinity : 0),
    structuralSharing: false,
  });
  return {
    query,
    requestAccess() {
      canPromptRef.current = true;
      void query.refetch();
    },
  };
}
