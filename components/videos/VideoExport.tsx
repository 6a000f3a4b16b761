import { useNavigation } from '@react-navigation/native';
import { Canvas, Fill, Group, Picture } from '@shopify/react-native-skia';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { RecordingView } from 'react-native-view-recorder';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { Size } from '@/core/math/geometry';
import { useScreenAwake } from '@/hooks/activity/useScreenAwake';
import { useVideoExport } from '@/hooks/videos/useVideoExport';

/** Android encodes the window's pixels where the canvas is, so nothing may cover it or round its corners. */
export function VideoExport({ videoId, onDone }: { videoId: string; onDone(): void }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, progress, stage, picture, recorderSessionId, restartExport } = useVideoExport(
    videoId,
    onDone,
  );
  const [area, setArea] = useState<Size>({ width: 0, height: 0 });
  const scale = stage ? Math.min(area.width / stage.width, area.height / stage.height) : 0;
  useScreenAwake(status === 'running');

  return (
    <>
      {status === 'running' ? (
        <>
          <View>
            <Text variant="label">
              {t('videos.export.progress', { percent: Math.round(progress * 100) })}
            </Text>
            <Text variant="caption">{t('videos.export.note')}</Text>
          </View>
          <ProgressBar label={t('videos.export.label')} progress={progress} />
        </>
      ) : (
        <Notice tone={status === 'failed' ? 'error' : 'warning'} message={t(`videos.export.${status}`)} />
      )}
      <View style={styles.area} onLayout={({ nativeEvent }) => setArea(nativeEvent.layout)}>
        {stage && (
          <RecordingView sessionId={recorderSessionId}>
            <Canvas colorSpace="srgb" style={{ width: stage.width * scale, height: stage.height * scale }}>
              <Fill color={COLORS.background} />
              <Group transform={[{ scale }]}>
                <Picture picture={picture} />
              </Group>
            </Canvas>
          </RecordingView>
        )}
      </View>
      {status === 'running' ? (
        <Button label={t('common.cancel')} variant="secondary" onPress={() => navigation.goBack()} />
      ) : (
        <Button label={t('common.retry')} onPress={restartExport} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ area: { alignItems: 'center', flex: 1, justifyContent: 'center' } });
