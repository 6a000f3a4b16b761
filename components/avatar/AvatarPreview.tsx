import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { PainterView } from '@/components/drawing/PainterView';
import { Card } from '@/components/ui/Card';
import { drawAvatarPreview } from '@/overlays/avatar/drawAvatarPreview';
import { getAvatarStyle } from '@/overlays/avatar/getAvatarStyle';
import type { Appearance } from '@/overlays/types';

interface AvatarPreviewProps {
  appearance: Appearance;
  height: number;
}

export function AvatarPreview({ appearance, height }: AvatarPreviewProps): ReactElement {
  const { t } = useTranslation();
  const size = { width: height, height };
  return (
    <Card tint={getAvatarStyle(appearance.avatar).outfitTone.base} style={styles.card}>
      <View role="img" aria-label={t('avatar.preview')}>
        <PainterView
          size={size}
          draw={(painter) => drawAvatarPreview(painter, size, appearance, performance.now())}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { alignItems: 'center', justifyContent: 'center', padding: 0 } });
