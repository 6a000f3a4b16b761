import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Billing } from '@/lib/membership/billing';
import { getServices } from '@/lib/services';

/** The data is null in a build without a store adapter. */
export function useBilling(): UseQueryResult<Billing | null> {
  return useQuery({ queryKey: ['billing'], queryFn: () => getServices().loadBilling(), staleTime: Infinity });
}
