import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';
import { useVideoDelivery } from '@/hooks/videos/useVideoDelivery';
import { useVideoUpload } from '@/hooks/videos/useVideoUpload';
import type { Video } from '@/lib/videos/types';

import { VideoStatePill } from './VideoStatePill';

export function VideoButtons({ video }: { video: Video }): ReactElement {
  const { t } = useTranslation();
  const saving = useVideoDelivery('save', video.id);
  const sharing = useVideoDelivery('share', video.id);
  const upload = useVideoUpload(video);
  const buttonProps = { size: 'small', style: styles.button } as const;

  return (
    <>
      <Row gap="sm">
        <VideoStatePill state={video.state} />
        <Text variant="caption" style={styles.note}>
          {t(`videos.stateNotes.${video.state}`)}
        </Text>
      </Row>
      <Row gap="sm" align="stretch">
        {upload && <Button variant="secondary" {...upload} {...buttonProps} />}
        <Button label={t('videos.save')} variant="secondary" {...saving} {...buttonProps} />
        <Button label={t('common.share')} {...sharing} {...buttonProps} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  note: { flex: 1 },
  button: { flex: 1, paddingHorizontal: SPACING.sm },
});
