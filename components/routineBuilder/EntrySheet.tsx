import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { DemonstrationPlayer } from '@/components/fitness/DemonstrationPlayer';
import { DurationPicker } from '@/components/fitness/DurationPicker';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import type { RoutineEntry } from '@/hooks/fitness/useRoutineEntries';

interface EntrySheetProps {
  entry: RoutineEntry;
  onSecondsChange(seconds: number): void;
  onRemove(): void;
  onClose(): void;
}

export function EntrySheet({
  entry: { move, name, seconds },
  onSecondsChange,
  onRemove,
  onClose,
}: EntrySheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet
      isVisible
      title={name}
      onClose={onClose}
      footer={
        <Row>
          <Button
            variant="danger"
            label={t('fitness.builder.remove')}
            style={styles.button}
            onPress={onRemove}
          />
          <Button label={t('common.done')} style={styles.button} onPress={onClose} />
        </Row>
      }
    >
      <DurationPicker durationSec={seconds} onChange={onSecondsChange} />
      {move && (
        <DemonstrationPlayer
          demonstration={DEMONSTRATIONS[move.exercise]}
          label={t('fitness.move.demonstration', { name })}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
