import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { ShortCodeForm } from '@/components/compete/ShortCodeForm';
import { FRIEND_CODE_FORMAT } from '@/core/competition/friends';
import { useServerMutation } from '@/hooks/data/useServerMutation';
import { showToast } from '@/lib/ui/toast';

export function AddFriendForm(): ReactElement {
  const { t } = useTranslation();
  const { mutate, isPending, errorMessage } = useServerMutation('requestFriend', {
    feature: 'friends',
    isErrorInline: true,
    onSuccess: ({ player, relation }) => {
      Keyboard.dismiss();
      showToast(t(`friends.status.${relation}`, { nickname: player.nickname }));
    },
  });

  return (
    <ShortCodeForm
      label={t('friends.addLabel')}
      submitLabel={t('common.add')}
      format={FRIEND_CODE_FORMAT}
      isPending={isPending}
      errorMessage={errorMessage}
      onSubmit={(code, clearText) => mutate({ code }, { onSuccess: clearText })}
    />
  );
}
