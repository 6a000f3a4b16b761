import { t } from 'i18next';

import { requestConfirmation } from './confirmation';

export function confirmDeletion(title: string, message: string): Promise<boolean> {
  return requestConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true });
}
