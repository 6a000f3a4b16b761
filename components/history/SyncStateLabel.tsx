import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { SyncState } from '@/lib/db/schema';

const APPEARANCES = {
  synced: { icon: 'cloud-done-outline', color: 'textSecondary' },
  pending: { icon: 'cloud-upload-outline', color: 'warning' },
  rejected: { icon: 'cloud-offline-outline', color: 'danger' },
} as const;

export function SyncStateLabel({ syncState }: { syncState: SyncState }): ReactElement {
  const { t } = useTranslation();
  const { icon, color } = APPEARANCES[syncState];
  return (
    <Row gap="xs">
      <Icon name={icon} size={14} color={COLORS[color]} />
      <Text variant="caption" color={color}>
        {t(`history.syncStates.${syncState}`)}
      </Text>
    </Row>
  );
}
