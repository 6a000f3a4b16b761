import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { getDisplayQuantity } from '@/core/fitnessTest/messages';
import type { TestItem } from '@/core/schemas/fitnessTest';
import { usePreferences } from '@/hooks/settings/usePreferences';

/** The signed change of an item since its previous result; a first result has none. */
export function ChangeLabel({ item, change }: { item: TestItem; change?: number }): ReactElement | null {
  const { t } = useTranslation();
  const { units } = usePreferences();
  if (change === undefined) return null;
  const { count } = getDisplayQuantity(item, Math.abs(change), units);
  if (count === 0) return <Text variant="caption">{t('fitnessTest.unchanged')}</Text>;
  return (
    <Text variant="labelSmall" color={change > 0 ? 'success' : 'warning'}>
      {`${change > 0 ? '+' : '−'}${count}`}
    </Text>
  );
}
