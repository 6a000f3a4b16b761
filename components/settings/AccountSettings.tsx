import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { isApiError } from '@/core/api/errors';
import { useAuthUser } from '@/hooks/auth/useAuthUser';
import { deleteCurrentAccount } from '@/lib/account/deleteCurrentAccount';
import { disconnectApple } from '@/lib/auth/disconnectApple';
import { signOutUser } from '@/lib/auth/signOutUser';
import { countUnsyncedChanges } from '@/lib/db/countUnsyncedChanges';
import { getDatabase } from '@/lib/db/currentDatabase';
import { confirmAction } from '@/lib/ui/confirmAction';
import { requestConfirmation } from '@/lib/ui/confirmation';
import { showToast } from '@/lib/ui/toast';

export function AccountSettings(): ReactElement {
  const { t } = useTranslation();
  const user = useAuthUser();
  const deletion = useMutation({
    async mutationFn() {
      // A user who cannot confirm with Apple must still be able to delete the account.
      if (!(await disconnectApple()) && !(await confirmAction('settings.deleteAccount.apple'))) return;
      await deleteCurrentAccount();
      showToast(t('settings.deleteAccount.done'));
    },
    onError: (error) =>
      showToast(
        t(
          isApiError(error, 'needs-connection')
            ? 'settings.deleteAccount.offline'
            : 'settings.deleteAccount.failed',
        ),
        'error',
      ),
  });

  async function confirmSignOut(): Promise<void> {
    const unsyncedCount = await getDatabase().read(countUnsyncedChanges);
    const isConfirmed = await requestConfirmation({
      title: t('settings.signOut.title'),
      message: t(unsyncedCount > 0 ? 'settings.signOut.unsyncedMessage' : 'settings.signOut.message'),
      confirmLabel: t('settings.signOut.action'),
    });
    if (isConfirmed) await signOutUser();
  }

  async function requestDeletion(): Promise<void> {
    if (await confirmAction('settings.deleteAccount')) deletion.mutate();
  }

  return (
    <>
      <SectionHeader title={t('settings.account')} />
      <ListGroup>
        <ListRow
          icon="log-out"
          title={t('settings.signOut.action')}
          subtitle={user?.email ?? user?.phoneNumber ?? undefined}
          onPress={() => void confirmSignOut()}
        />
        <ListRow
          icon="trash"
          isDestructive
          title={t(deletion.isPending ? 'settings.deleteAccount.running' : 'settings.deleteAccount.action')}
          onPress={deletion.isPending ? undefined : () => void requestDeletion()}
        />
      </ListGroup>
    </>
  );
}
