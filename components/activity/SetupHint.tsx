import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Text } from '@/components/ui/Text';
import type { SessionController } from '@/lib/session/sessionController';

/** The activity's how-to, or advice on placing the phone when the player cannot get into view. */
export function SetupHint({ controller }: { controller: SessionController }): ReactElement {
  const { t } = useTranslation();
  const needsAdvice = useStore(controller.snapshotStore, (snapshot) => snapshot.needsPlacementAdvice);

  return (
    <Text
      variant="caption"
      color={needsAdvice ? 'warning' : 'textSecondary'}
      align="center"
      aria-live="polite"
    >
      {t(needsAdvice ? 'activity.setup.placementAdvice' : `${controller.session.definition.textKey}.howTo`)}
    </Text>
  );
}
