import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { MEMBERSHIP_ART } from '@/assets/art/membership';
import { Artwork } from '@/components/ui/Artwork';
import { Pill, type PillTone } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

interface MembershipHeroProps {
  badge: string;
  tone: PillTone;
  title: string;
}

export function MembershipHero({ badge, tone, title }: MembershipHeroProps): ReactElement {
  return (
    <Row>
      <View style={styles.text}>
        <Pill label={badge} tone={tone} size="small" />
        <Text variant="title">{title}</Text>
      </View>
      <Artwork art={MEMBERSHIP_ART} size={88} />
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { alignItems: 'flex-start', flex: 1, gap: SPACING.sm },
});
