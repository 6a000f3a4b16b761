import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';

/** For a link to something that was deleted or withdrawn. */
export function MissingContentScreen({
  textKey,
}: {
  textKey: 'fitness.move' | 'fitness.routine' | 'plans';
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('fitness.title')}>
      <EmptyState
        icon="barbell"
        title={t(`${textKey}.missingTitle`)}
        message={t(`${textKey}.missingMessage`)}
      />
    </Screen>
  );
}
