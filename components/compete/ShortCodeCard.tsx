import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { formatShortCode, type ShortCodeFormat } from '@/core/competition/shortCode';
import { copyText } from '@/lib/sharing/copyText';
import { shareCodeLink } from '@/lib/sharing/shareCodeLink';

interface ShortCodeCardProps {
  label: string;
  code: string;
  format: ShortCodeFormat;
  /** The text that precedes the shared link. */
  invitation: string;
}

export function ShortCodeCard({ label, code, format, invitation }: ShortCodeCardProps): ReactElement {
  const { t } = useTranslation();
  const codeText = formatShortCode(code);

  return (
    <Card tint={TINTS.cyan}>
      <Row gap="sm">
        <View style={styles.code}>
          <Text variant="overline">{label}</Text>
          <Text variant="number" selectable testID="short-code">
            {codeText}
          </Text>
        </View>
        <IconButton
          icon="copy-outline"
          label={t('compete.copyCode')}
          onPress={() => void copyText(codeText)}
        />
        <IconButton
          icon="share-outline"
          variant="primary"
          label={t('compete.shareLink')}
          onPress={() => void shareCodeLink(invitation, code, format)}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ code: { flex: 1 } });
