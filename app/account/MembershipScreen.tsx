import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { MembershipStatus } from '@/components/membership/MembershipStatus';
import { Paywall } from '@/components/membership/Paywall';
import { PurchasesUnavailable } from '@/components/membership/PurchasesUnavailable';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useBilling } from '@/hooks/membership/useBilling';
import { useMembership } from '@/hooks/membership/useMembership';
import { takeDeferredAction } from '@/lib/membership/deferredAction';
import { requestMembershipSync } from '@/lib/membership/startMembership';
import { showToast } from '@/lib/ui/toast';
import type { ScreenProps } from '@/types/navigation';

/** `actionId` names the locked action that opened the screen. */
export function MembershipScreen({ route }: ScreenProps<{ actionId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const billing = useBilling();
  const { entitlement, isActive } = useMembership();
  const actionId = route.params?.actionId;

  useEffect(requestMembershipSync, []);

  useEffect(() => {
    const runAction = isActive && actionId ? takeDeferredAction(actionId) : undefined;
    if (!runAction) return;
    showToast(t('membership.unlocked'), 'success');
    navigation.goBack();
    runAction();
  }, [actionId, isActive, navigation, t]);

  if (!isActive && billing.data) return <Paywall billing={billing.data} />;
  return (
    <Screen title={t('membership.title')}>
      {isActive && entitlement ? (
        <MembershipStatus entitlement={entitlement} managementUrl={billing.data?.managementUrl} />
      ) : (
        <QueryState query={billing}>{() => <PurchasesUnavailable />}</QueryState>
      )}
    </Screen>
  );
}
