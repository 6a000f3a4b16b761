import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useAppearance } from '@/hooks/activity/useAppearance';
import { useProfile } from '@/hooks/profile/useProfile';

import { AvatarThumbnail } from './AvatarThumbnail';

/** Shows who will play, and opens the editor. */
export function AvatarCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { nickname } = useProfile();
  const appearance = useAppearance();

  return (
    <ListGroup>
      <ListRow
        leading={<AvatarThumbnail {...appearance} size={48} />}
        title={nickname}
        subtitle={t('avatar.edit')}
        onPress={() => navigation.navigate('Avatar')}
      />
    </ListGroup>
  );
}
