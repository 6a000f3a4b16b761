import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CROWN_ART } from '@/assets/art/crown';
import { AvatarThumbnail } from '@/components/avatar/AvatarThumbnail';
import { Artwork } from '@/components/ui/Artwork';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { useProfile } from '@/hooks/profile/useProfile';

/** Explains how to win the crown, or shows the account holder wearing it. */
export function CrownCard({ isWon }: { isWon: boolean }): ReactElement {
  const { t } = useTranslation();
  const { avatar } = useProfile();
  return (
    <Card tint={TINTS.yellow}>
      <Row gap="lg">
        {isWon ? (
          <AvatarThumbnail avatar={avatar} hasCrown size={64} />
        ) : (
          <Artwork art={CROWN_ART} size={64} />
        )}
        <View style={styles.texts}>
          <Text variant="heading">{t(isWon ? 'party.crown.wonTitle' : 'party.crown.goalTitle')}</Text>
          <Text variant="caption">{t(isWon ? 'party.crown.wonMessage' : 'party.crown.goalMessage')}</Text>
        </View>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  texts: { flex: 1 },
});
