import { usePreventRemove } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { LAYOUT, SPACING } from '@/constants/theme';
import { useUnloadGuard } from '@/hooks/ui/useUnloadGuard';
import type { SessionController } from '@/lib/session/sessionController';
import { dismissConfirmation, requestConfirmation } from '@/lib/ui/confirmation';
import { ignoreRepeatedTaps } from '@/lib/ui/ignoreRepeatedTaps';

interface SessionControlsProps {
  controller: SessionController;
  isPaused: boolean;
  extraButton?: ReactNode;
}

export function SessionControls({ controller, isPaused, extraButton }: SessionControlsProps): ReactElement {
  const { t } = useTranslation();
  const isLiveMatch = controller.session.settings.arenaRoomId !== undefined;
  const finishSession = (): void => controller.dispatchInput({ type: 'finish' });

  async function interruptSession(): Promise<void> {
    if (!isLiveMatch) return controller.dispatchInput({ type: 'pause', reason: 'user' });
    const isConfirmed = await requestConfirmation({
      title: t('activity.leaveMatch.title'),
      message: t('activity.leaveMatch.message'),
      confirmLabel: t('activity.finish'),
      isDestructive: true,
    });
    if (isConfirmed) finishSession();
  }

  usePreventRemove(true, () => (isPaused ? finishSession() : void interruptSession()));
  useUnloadGuard(true);
  // A match can end while its confirmation is open.
  useEffect(() => dismissConfirmation, []);

  return (
    <SafeAreaView style={styles.controls}>
      {!isPaused && !isLiveMatch && (
        <Pressable
          accessible={false}
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={ignoreRepeatedTaps(() => void interruptSession())}
        />
      )}
      {isPaused ? (
        <Row style={styles.pauseButtons}>
          <Button
            label={t('activity.finish')}
            variant="secondary"
            style={styles.button}
            onPress={finishSession}
          />
          <Button
            label={t('activity.resume')}
            style={styles.button}
            onPress={() => controller.dispatchInput({ type: 'resume' })}
          />
        </Row>
      ) : (
        <IconButton
          icon={isLiveMatch ? 'close' : 'pause'}
          label={t(isLiveMatch ? 'activity.finish' : 'activity.pause')}
          variant="overlay"
          onPress={() => void interruptSession()}
        />
      )}
      {!isPaused && extraButton}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, justifyContent: 'space-between', padding: SPACING.md },
  pauseButtons: {
    alignSelf: 'center',
    marginTop: 'auto',
    maxWidth: LAYOUT.maxContentWidth * 0.7,
    width: '100%',
  },
  button: { flex: 1 },
});
