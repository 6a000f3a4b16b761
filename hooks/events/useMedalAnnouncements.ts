import { millisecondsInMinute } from 'date-fns/constants';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';

import type { Medal } from '@/core/schemas/event';
import { useRecords } from '@/hooks/data/useRecords';
import { localizeText } from '@/lib/content/localizeText';
import { showToast } from '@/lib/ui/toast';

/** Keeps the history that a new device downloads from being announced. */
const MAX_ANNOUNCED_AGE_MS = 5 * millisecondsInMinute;

/** Shows a toast when a sync brings a medal that was just awarded. */
export function useMedalAnnouncements(): void {
  const { data: medals } = useRecords('medal', { isNewestFirst: true, limit: 1 });
  const previousMedals = useRef<Medal[]>(undefined);

  useEffect(() => {
    if (!medals) return;
    const previous = previousMedals.current;
    previousMedals.current = medals;
    const medal = medals.at(0);
    if (!previous || !medal || medal.awardedAt === previous.at(0)?.awardedAt) return;
    if (Date.now() - Date.parse(medal.awardedAt) > MAX_ANNOUNCED_AGE_MS) return;
    showToast(
      t('events.medalWon', { tier: t(`events.tiers.${medal.tier}`), event: localizeText(medal.eventName) }),
      'success',
    );
  }, [medals]);
}
