import { StackActions, useNavigation } from '@react-navigation/native';

import type { OfficialEvent } from '@/core/schemas/event';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';

export function useOpenEvent(): (event: OfficialEvent) => void {
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  return ({ id, premium }) =>
    runGatedAction(() => navigation.dispatch(StackActions.push('Event', { eventId: id })), premium);
}
