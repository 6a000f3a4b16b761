import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { useAccountState } from '@/hooks/account/useAccountState';
import { useAccountStatus, type AccountStatus } from '@/hooks/account/useAccountStatus';
import { ProfileContext } from '@/hooks/profile/useProfile';
import { useDailyReminder } from '@/hooks/settings/useDailyReminder';
import { switchAccount } from '@/lib/account/accountLifecycle';
import { signOutUser } from '@/lib/auth/signOutUser';

const FAILURE_ICONS = {
  locked: 'browsers-outline',
  offline: 'cloud-offline-outline',
  error: 'alert-circle-outline',
} as const;

interface AccountGateProps {
  /** Null while signed out. */
  userId: string | null;
  children(status: AccountStatus): ReactNode;
}

/** Renders `children` once the account's database is open and it is known whether there is a profile. */
export function AccountGate({ userId, children }: AccountGateProps): ReactElement {
  const { t } = useTranslation();
  const status = useAccountStatus(userId);
  const profile = useAccountState((state) => state.profile);
  useDailyReminder(userId !== null);

  if (status === 'signed-out' || status === 'needs-onboarding' || status === 'ready') {
    return <ProfileContext value={profile}>{children(status)}</ProfileContext>;
  }
  return (
    <Screen contentStyle={styles.content}>
      {status === 'loading' ? (
        <LoadingState />
      ) : (
        <EmptyState
          icon={FAILURE_ICONS[status]}
          title={t(`profile.gate.${status}.title`)}
          message={t(`profile.gate.${status}.message`)}
          action={{ label: t('common.retry'), onPress: () => void switchAccount(userId) }}
        />
      )}
      {(status === 'offline' || status === 'error') && (
        <Button label={t('settings.signOut.action')} variant="plain" onPress={() => void signOutUser()} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
});
