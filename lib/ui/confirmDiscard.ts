import { t } from 'i18next';

import { requestConfirmation } from './confirmation';

/** Asks whether unsaved changes may be lost. */
export function confirmDiscard(): Promise<boolean> {
  return requestConfirmation({
    title: t('common.discardTitle'),
    message: t('common.discardMessage'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    isDestructive: true,
  });
}
