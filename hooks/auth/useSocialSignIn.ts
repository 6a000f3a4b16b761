import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';

import type { SocialProviderId } from '@/lib/auth/socialAuthProvider';
import { getServices } from '@/lib/services';

interface SocialSignIn {
  providerIds: SocialProviderId[];
  request: UseMutationResult<void, Error, SocialProviderId>;
}

export function useSocialSignIn(): SocialSignIn {
  const { data: provider } = useQuery({
    queryKey: ['socialAuthProvider'],
    queryFn: () => getServices().loadSocialAuthProvider(),
    staleTime: Infinity,
  });
  const request = useMutation({
    mutationFn: async (providerId: SocialProviderId) => provider?.signIn(providerId),
  });
  return { providerIds: provider?.providerIds ?? [], request };
}
