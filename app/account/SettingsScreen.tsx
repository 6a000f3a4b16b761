import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AccountSettings } from '@/components/settings/AccountSettings';
import { AudioSettings } from '@/components/settings/AudioSettings';
import { DataSettings } from '@/components/settings/DataSettings';
import { GeneralSettings } from '@/components/settings/GeneralSettings';
import { GoalSettings } from '@/components/settings/GoalSettings';
import { Screen } from '@/components/ui/Screen';

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <GoalSettings />
      <GeneralSettings />
      <AudioSettings />
      <DataSettings />
      <AccountSettings />
    </Screen>
  );
}
