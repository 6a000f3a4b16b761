import { focusManager, useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { ChipRow } from '@/components/ui/ChipRow';
import { Grid } from '@/components/ui/Grid';
import { Notice } from '@/components/ui/Notice';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { TextField } from '@/components/ui/TextField';
import { callFakeStore, fakeBillingStore, type FakePurchaseBehavior } from '@/dev/billing/fakeBilling';
import type { FakeStoreCommand } from '@/dev/billing/fakeStoreProtocol';
import { queryClient } from '@/lib/queryClient';

import type { DevPanelProps } from '../devPanels';

const BEHAVIOR_OPTIONS: { value: FakePurchaseBehavior; label: string }[] = [
  { value: 'succeed', label: 'Succeed' },
  { value: 'fail', label: 'Fail' },
  { value: 'cancel', label: 'Cancel' },
  { value: 'defer', label: 'Defer' },
  { value: 'interrupt', label: 'Interrupt' },
  { value: 'unavailable', label: 'Unavailable' },
];

const SUBSCRIPTION_ACTIONS = [
  { action: 'renew', label: 'Renew' },
  { action: 'cancelRenewal', label: 'Cancel renewal' },
  { action: 'expire', label: 'Expire' },
  { action: 'refund', label: 'Refund' },
] as const;

function selectBehavior(behavior: FakePurchaseBehavior): void {
  fakeBillingStore.setState({ behavior });
  void queryClient.invalidateQueries({ queryKey: ['billing'], exact: true });
}

async function changeSubscription(command: FakeStoreCommand): Promise<void> {
  if (!(await callFakeStore(command))) throw new Error('This store account has no subscription.');
  // The app learns of the change as it does on a phone: by returning to the foreground.
  focusManager.setFocused(false);
  focusManager.setFocused(true);
}

export function BillingPanel({ onClose }: DevPanelProps): ReactElement {
  const { behavior, storeAccountId, deferredPeriod } = useStore(fakeBillingStore);
  const change = useMutation({ mutationFn: changeSubscription, onSuccess: onClose });

  return (
    <>
      <SectionHeader title="Purchases" />
      <ChipRow label="Purchases" options={BEHAVIOR_OPTIONS} value={behavior} onChange={selectBehavior} />
      {deferredPeriod && (
        <Button
          label="Approve deferred purchase"
          size="small"
          onPress={() => {
            fakeBillingStore.setState({ deferredPeriod: null });
            change.mutate({ action: 'purchase', period: deferredPeriod });
          }}
        />
      )}
      <SectionHeader title="Subscription" />
      {change.error && <Notice tone="error" message={change.error.message} />}
      <Grid>
        {SUBSCRIPTION_ACTIONS.map(({ action, label }) => (
          <Button
            key={action}
            label={label}
            variant="secondary"
            size="small"
            disabled={change.isPending}
            onPress={() => change.mutate({ action })}
          />
        ))}
      </Grid>
      <TextField
        label="Store account"
        hint="Empty: one per Hopcade account, named by its id."
        autoCapitalize="none"
        value={storeAccountId}
        onChangeText={(value) => fakeBillingStore.setState({ storeAccountId: value })}
      />
    </>
  );
}
