import { useNavigation } from '@react-navigation/native';

import { deferAction } from '@/lib/membership/deferredAction';
import { membershipStore } from '@/lib/membership/membershipStore';

type RunGatedAction = (action: () => void, isPremium?: boolean) => void;

/**
 * The returned function runs `action` at once for a member, or when `isPremium` is false. Otherwise it opens
 * Membership, which closes and runs `action` as soon as the membership is active.
 */
export function usePremiumGate(): RunGatedAction {
  const navigation = useNavigation();
  return (action, isPremium = true) => {
    if (!isPremium || membershipStore.getState().isActive) action();
    else navigation.navigate('Membership', { actionId: deferAction(action) });
  };
}
