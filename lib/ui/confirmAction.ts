import { t } from 'i18next';

import { requestConfirmation } from './confirmation';

/** `textKey` is the translation prefix of `title`, `message` and `confirm`. The first two can mention `name`. */
export function confirmAction(
  textKey: string,
  { name, isDestructive = true }: { name?: string; isDestructive?: boolean } = {},
): Promise<boolean> {
  return requestConfirmation({
    title: t(`${textKey}.title`, { name }),
    message: t(`${textKey}.message`, { name }),
    confirmLabel: t(`${textKey}.confirm`),
    isDestructive,
  });
}
