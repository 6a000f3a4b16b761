import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { COLORS } from '@/constants/theme';
import { useRecordDeletion } from '@/hooks/data/useRecordDeletion';
import type { DisplayedRoutine } from '@/lib/fitness/displayedRoutine';

/** Any routine can be copied; only the user's own can be edited and deleted. */
export function RoutineActions({ routine: { id, record } }: { routine: DisplayedRoutine }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requestDeletion = useRecordDeletion('routine', id, 'fitness.routine.delete');
  const buttonProps = { variant: 'secondary', size: 'small', style: styles.button } as const;
  return (
    <Row gap="sm">
      {record && (
        <Button
          icon="pencil"
          label={t('common.edit')}
          onPress={() => navigation.navigate('RoutineBuilder', { routineId: id })}
          {...buttonProps}
        />
      )}
      <Button
        icon="copy-outline"
        label={t(record ? 'fitness.routine.duplicate' : 'fitness.routine.customize')}
        onPress={() => navigation.navigate('RoutineBuilder', { copyOf: id })}
        {...buttonProps}
      />
      {record && (
        <IconButton
          icon="trash-outline"
          color={COLORS.danger}
          label={t('common.delete')}
          onPress={requestDeletion}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
