import { requestRecordingPermissionsAsync } from 'expo-audio';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { SPACING } from '@/constants/theme';
import { START_HOLD_DURATION_MS } from '@/hooks/activity/useSessionController';
import { isRecordingSupported } from '@/lib/recording/isRecordingSupported';
import type { SessionController } from '@/lib/session/sessionController';
import { setupOptionsStore } from '@/lib/session/setupOptions';

/** A browser's prompt can stay unanswered, which must not block the session indefinitely. */
const PROMPT_HOLD_DURATION_MS = 15_000;

export function RecordingToggle({ controller }: { controller: SessionController }): ReactElement {
  const { t } = useTranslation();
  const isEnabled = useStore(setupOptionsStore, (options) => options.isRecordingEnabled);
  const [isMicrophoneDenied, setIsMicrophoneDenied] = useState(false);
  const isSupported = isRecordingSupported();
  const silenceNote = isEnabled && isMicrophoneDenied ? t('videos.toggle.silent') : undefined;

  async function changeRecording(isRecordingEnabled: boolean): Promise<void> {
    setupOptionsStore.setState({ isRecordingEnabled });
    if (isRecordingEnabled) {
      controller.dispatchInput({ type: 'holdStart', durationMs: PROMPT_HOLD_DURATION_MS });
      setIsMicrophoneDenied(!(await requestRecordingPermissionsAsync()).granted);
    }
    controller.dispatchInput({ type: 'holdStart', durationMs: START_HOLD_DURATION_MS });
  }

  return (
    <View style={styles.row}>
      <SwitchRow
        title={t('videos.toggle.title')}
        subtitle={isSupported ? silenceNote : t('videos.toggle.unsupported')}
        value={isEnabled}
        disabled={!isSupported}
        onChange={(value) => void changeRecording(value)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: -SPACING.sm, paddingHorizontal: SPACING.xs } });
