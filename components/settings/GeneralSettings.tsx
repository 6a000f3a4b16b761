import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { UNIT_SYSTEMS } from '@/core/units/units';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { LANGUAGE_PREFERENCES, updatePreferences } from '@/lib/preferences';

export function GeneralSettings(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const preferences = usePreferences();
  return (
    <>
      <SectionHeader title={t('settings.general')} />
      <ListGroup>
        <OptionPicker
          variant="row"
          icon="scale"
          label={t('profile.unitSystem')}
          options={UNIT_SYSTEMS.map((value) => ({ value, label: t(`profile.unitSystems.${value}`) }))}
          value={preferences.units}
          onChange={(units) => updatePreferences({ units })}
        />
        <OptionPicker
          variant="row"
          icon="language"
          label={t('settings.language')}
          options={LANGUAGE_PREFERENCES.map((value) => ({ value, label: t(`settings.languages.${value}`) }))}
          value={preferences.language}
          onChange={(language) => updatePreferences({ language })}
        />
        <ListRow
          icon="videocam"
          title={t('camera.title')}
          onPress={() => navigation.navigate('CameraCheck')}
        />
      </ListGroup>
    </>
  );
}
