import { useNavigation } from '@react-navigation/native';
import { secondsInMinute } from 'date-fns/constants';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DemonstrationPlayer } from '@/components/fitness/DemonstrationPlayer';
import { DurationPicker } from '@/components/fitness/DurationPicker';
import { LockedScreen } from '@/components/fitness/LockedScreen';
import { MissingContentScreen } from '@/components/fitness/MissingContentScreen';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { TINTS } from '@/constants/theme';
import { DEMONSTRATIONS } from '@/core/fitness/demonstrations';
import { EXERCISES, getDefaultDurationSec, isFloorExercise, isRest } from '@/core/fitness/exercises';
import { computeCalories } from '@/core/session/calories';
import { useContent } from '@/hooks/data/useContent';
import { useMembership } from '@/hooks/membership/useMembership';
import { useProfile } from '@/hooks/profile/useProfile';
import { localizeText } from '@/lib/content/localizeText';
import { formatNumber } from '@/lib/format';
import type { ScreenProps } from '@/types/navigation';

export function MoveScreen({ route }: ScreenProps<{ moveId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { weightKg } = useProfile();
  const { isActive } = useMembership();
  const [chosenDurationSec, setChosenDurationSec] = useState<number>();
  const move = useContent('moves').find(({ id }) => id === route.params.moveId);
  if (!move || isRest(move)) return <MissingContentScreen textKey="fitness.move" />;
  const name = localizeText(move.name);
  if (move.premium && !isActive) return <LockedScreen title={name} />;
  const { measure, position } = EXERCISES[move.exercise];
  const durationSec = chosenDurationSec ?? getDefaultDurationSec(move.exercise);

  return (
    <Screen
      title={name}
      footer={
        <Button
          icon="play"
          label={t('common.start')}
          onPress={() =>
            navigation.navigate('MoveWorkout', { moveId: move.id, seconds: String(durationSec) })
          }
        />
      }
    >
      <DemonstrationPlayer
        demonstration={DEMONSTRATIONS[move.exercise]}
        label={t('fitness.move.demonstration', { name })}
      />
      <Text>{localizeText(move.instructions)}</Text>
      <DurationPicker durationSec={durationSec} onChange={setChosenDurationSec} />
      <ListGroup>
        <ListRow
          icon={measure === 'timed' ? 'timer' : 'videocam'}
          tint={TINTS.green}
          title={t(`fitness.measures.${measure}`)}
          subtitle={t(`fitness.measureDetails.${measure}`)}
        />
        <ListRow
          icon="body"
          tint={TINTS.cyan}
          title={t(`fitness.positions.${position}`)}
          subtitle={t(
            isFloorExercise(move.exercise)
              ? 'fitness.positionDetails.floor'
              : 'fitness.positionDetails.standing',
          )}
        />
        <ListRow
          icon="flame"
          tint={TINTS.orange}
          title={t('fitness.move.energy', {
            calories: formatNumber(computeCalories(move.met, weightKg, secondsInMinute), 1),
          })}
          subtitle={t('fitness.move.met', { met: formatNumber(move.met, 1) })}
        />
      </ListGroup>
    </Screen>
  );
}
