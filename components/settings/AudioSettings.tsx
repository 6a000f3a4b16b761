import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Stepper } from '@/components/ui/Stepper';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { usePreferences } from '@/hooks/settings/usePreferences';
import { AUDIO_OFFSET_RANGE_MS, updatePreferences } from '@/lib/preferences';

const AUDIO_OFFSET_STEP_MS = 25;

export function AudioSettings(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();
  return (
    <>
      <SectionHeader title={t('settings.audio.title')} />
      <ListGroup>
        <SwitchRow
          icon="megaphone"
          title={t('settings.audio.voice')}
          value={preferences.isVoiceEnabled}
          onChange={(isVoiceEnabled) => updatePreferences({ isVoiceEnabled })}
        />
        <SwitchRow
          icon="volume-high"
          title={t('settings.audio.sound')}
          value={preferences.isSoundEnabled}
          onChange={(isSoundEnabled) => updatePreferences({ isSoundEnabled })}
        />
        <ListRow
          icon="bluetooth"
          title={t('settings.audio.offset')}
          trailing={
            <Stepper
              {...AUDIO_OFFSET_RANGE_MS}
              label={t('settings.audio.offset')}
              value={preferences.audioOffsetMs}
              step={AUDIO_OFFSET_STEP_MS}
              formatValue={(value) => t('settings.audio.offsetValue', { value })}
              onChange={(audioOffsetMs) => updatePreferences({ audioOffsetMs })}
            />
          }
        />
      </ListGroup>
      <Text variant="caption">{t('settings.audio.offsetHint')}</Text>
    </>
  );
}
