import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SyncStateLabel } from '@/components/history/SyncStateLabel';
import { Icon } from '@/components/ui/Icon';
import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import type { SyncState } from '@/lib/db/schema';

/** A meal or weight entry. It names its sync state only while it is not on the server. */
export function EntryRow({
  value,
  syncState,
  ...props
}: ListRowProps & { syncState: SyncState }): ReactElement {
  return (
    <ListRow
      {...props}
      trailing={
        <>
          <View style={styles.amount}>
            <Text variant="label">{value}</Text>
            {syncState !== 'synced' && <SyncStateLabel syncState={syncState} />}
          </View>
          <Icon name="chevron-forward" size={18} color={COLORS.textPlaceholder} />
        </>
      }
    />
  );
}

const styles = StyleSheet.create({
  amount: { alignItems: 'flex-end' },
});
