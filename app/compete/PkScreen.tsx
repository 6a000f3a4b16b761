import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PkFlow } from '@/components/pk/PkFlow';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { ACTIVITY_DEFINITIONS } from '@/core/activities/definitions';
import { CHALLENGE_CODE_FORMAT, type PkTarget } from '@/core/competition/pk';
import { parseShortCode } from '@/core/competition/shortCode';
import { useServerQuery } from '@/hooks/data/useServerQuery';
import type { ScreenProps } from '@/types/navigation';

/** Under other rules, the record's seed would give a different game. */
function getRulesMismatch({ activity, rulesVersion }: PkTarget): 'newerRules' | 'olderRules' | null {
  // A later release can add an activity that this one lacks.
  const ownVersion = ACTIVITY_DEFINITIONS[activity]?.rulesVersion ?? 0;
  if (rulesVersion === ownVersion) return null;
  return rulesVersion > ownVersion ? 'newerRules' : 'olderRules';
}

export function PkScreen({ route }: ScreenProps<{ targetId: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const targetId = parseShortCode(route.params.targetId, CHALLENGE_CODE_FORMAT) ?? route.params.targetId;
  const query = useServerQuery('getPkTarget', { targetId });
  const target = query.data;
  const refusal = target ? getRulesMismatch(target) : query.error?.code === 'not-found' && 'unavailable';

  // A failed refetch keeps `target`, so losing the connection never interrupts a session.
  if (target && !refusal) return <PkFlow key={targetId} targetId={targetId} target={target} />;
  return (
    <Screen title={t('compete.segments.pk')}>
      {refusal ? (
        <EmptyState
          icon="flash-off"
          title={t(`pk.refusals.${refusal}.title`)}
          message={t(`pk.refusals.${refusal}.message`)}
          action={{
            label: t('pk.pickRecord'),
            onPress: () =>
              navigation.navigate('Tabs', { screen: 'Compete', params: { segment: 'pk' } }, { pop: true }),
          }}
        />
      ) : (
        <QueryState query={query}>{() => null}</QueryState>
      )}
    </Screen>
  );
}
