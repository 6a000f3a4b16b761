import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PremiumLock } from '@/components/membership/PremiumLock';
import { ListRow } from '@/components/ui/ListRow';
import { EXERCISES, isRest } from '@/core/fitness/exercises';
import type { Move } from '@/core/schemas/move';
import { useMembership } from '@/hooks/membership/useMembership';
import { usePremiumGate } from '@/hooks/membership/usePremiumGate';
import { localizeText } from '@/lib/content/localizeText';

import { MoveThumbnail } from './MoveThumbnail';

export function MoveRow({ move, value }: { move: Move; value?: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runGatedAction = usePremiumGate();
  const { isActive } = useMembership();
  const name = localizeText(move.name);
  if (isRest(move)) return <ListRow testID="move-row" icon="pause" title={name} value={value} />;

  return (
    <ListRow
      testID="move-row"
      leading={<MoveThumbnail move={move} size={64} />}
      title={name}
      subtitle={[value, t(`fitness.measures.${EXERCISES[move.exercise].measure}`)]
        .filter(Boolean)
        .join(' · ')}
      trailing={move.premium && !isActive ? <PremiumLock /> : undefined}
      onPress={() => runGatedAction(() => navigation.navigate('Move', { moveId: move.id }), move.premium)}
    />
  );
}
