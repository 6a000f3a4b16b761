import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { useProfile } from '@/hooks/profile/useProfile';
import { useSaveProfile } from '@/hooks/profile/useSaveProfile';

import { ExportRow } from './ExportRow';
import { SyncStatusRow } from './SyncStatusRow';

export function DataSettings(): ReactElement {
  const { t } = useTranslation();
  const profile = useProfile();
  const saveProfile = useSaveProfile();
  return (
    <>
      <SectionHeader title={t('settings.data.title')} />
      <ListGroup>
        <SwitchRow
          icon="eye-off"
          title={t('settings.data.hide')}
          subtitle={t('settings.data.hideHint')}
          value={profile.isHidden}
          onChange={(isHidden) => saveProfile({ isHidden })}
        />
        <SyncStatusRow />
        <ExportRow />
      </ListGroup>
    </>
  );
}
