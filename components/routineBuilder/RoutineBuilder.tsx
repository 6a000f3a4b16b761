import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { TimingNotes } from '@/components/fitness/TimingNotes';
import { Button } from '@/components/ui/Button';
import { FormTextField } from '@/components/ui/FormTextField';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Stepper } from '@/components/ui/Stepper';
import { SPACING } from '@/constants/theme';
import type { RoutineFormValues } from '@/core/input/routineForm';
import { ROUND_COUNT_RANGE, type Routine } from '@/core/schemas/routine';
import { formatClock } from '@/core/session/formatClock';
import { useRoutineEntries } from '@/hooks/fitness/useRoutineEntries';
import { useRoutineForm } from '@/hooks/fitness/useRoutineForm';
import { useWorkoutEstimate } from '@/hooks/fitness/useWorkoutEstimate';
import { useIsShortScreen } from '@/hooks/ui/useIsShortScreen';
import { formatCalories } from '@/lib/fitness/formatWorkout';

import { EntryEditor } from './EntryEditor';

interface RoutineBuilderProps {
  initialValues: RoutineFormValues;
  /** The routine that is being edited. */
  savedRoutine?: Routine;
}

export function RoutineBuilder({ initialValues, savedRoutine }: RoutineBuilderProps): ReactElement {
  const { t } = useTranslation();
  const { form, isSaving, submitForm } = useRoutineForm(initialValues, savedRoutine);
  const isShortScreen = useIsShortScreen();
  const { control } = form;
  const routineEntries = useRoutineEntries(control);
  const [moves, rounds] = useWatch({ control, name: ['moves', 'rounds'] });
  const { durationSec, calories } = useWorkoutEstimate({ moves, rounds });

  return (
    <Screen
      title={t(savedRoutine ? 'fitness.builder.editTitle' : 'fitness.builder.newTitle')}
      subtitle={t('fitness.builder.total', {
        time: formatClock(durationSec),
        calories: formatCalories(calories),
      })}
      headerRight={<Button size="small" label={t('common.save')} isLoading={isSaving} onPress={submitForm} />}
      isScrollable={false}
      contentStyle={isShortScreen && styles.wideScreen}
    >
      <EntryEditor
        {...routineEntries}
        header={
          <FormTextField
            control={control}
            name="name"
            label={t('fitness.builder.name')}
            selectTextOnFocus
            returnKeyType="done"
          />
        }
        footer={
          <View style={styles.footer}>
            <ListGroup>
              <ListRow
                icon={isShortScreen ? undefined : 'repeat'}
                title={t('fitness.routine.rounds')}
                trailing={
                  <Stepper
                    label={t('fitness.routine.rounds')}
                    value={rounds}
                    onChange={(value) => form.setValue('rounds', value, { shouldDirty: true })}
                    {...ROUND_COUNT_RANGE}
                  />
                }
              />
            </ListGroup>
            <TimingNotes sequence={{ moves, rounds }} />
          </View>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ wideScreen: { maxWidth: 720 }, footer: { gap: SPACING.sm } });
