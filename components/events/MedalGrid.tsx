import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { MEDAL_ART } from '@/assets/art/medals';
import { Card } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Grid } from '@/components/ui/Grid';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import type { Medal } from '@/core/schemas/event';
import { useContent } from '@/hooks/data/useContent';
import { useRecords } from '@/hooks/data/useRecords';
import { localizeText } from '@/lib/content/localizeText';
import { formatDate } from '@/lib/format';

import { MedalCard } from './MedalCard';

function WonMedal({ medal }: { medal: Medal }): ReactElement {
  const navigation = useNavigation();
  const isEventPublished = useContent('events').some(({ id }) => id === medal.id);
  const openEvent = (): void => navigation.navigate('Event', { eventId: medal.id });

  return (
    <MedalCard tier={medal.tier} isWon onPress={isEventPublished ? openEvent : undefined}>
      <Text variant="labelSmall" align="center">
        {localizeText(medal.eventName)}
      </Text>
      <Text variant="caption" align="center">
        {formatDate(medal.awardedAt, 'long')}
      </Text>
    </MedalCard>
  );
}

/** The user's medals under their own heading, newest first. */
export function MedalGrid(): ReactElement {
  const { t } = useTranslation();
  const medalsQuery = useRecords('medal', { isNewestFirst: true });

  return (
    <>
      <SectionHeader title={t('events.medalsTitle')} />
      <QueryState query={medalsQuery}>
        {(medals) =>
          medals.length > 0 ? (
            <Grid>
              {medals.map((medal) => (
                <WonMedal key={medal.id} medal={medal} />
              ))}
            </Grid>
          ) : (
            <Card>
              <EmptyState
                art={MEDAL_ART.gold}
                title={t('events.noMedals.title')}
                message={t('events.noMedals.message')}
              />
            </Card>
          )
        }
      </QueryState>
    </>
  );
}
