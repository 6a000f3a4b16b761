import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { RANKED_ACTIVITY_IDS } from '@/core/competition/leaderboard';
import type { SessionRecord } from '@/core/schemas/session';

import { ChallengeComposer } from './ChallengeComposer';

interface ChallengeButtonProps {
  record: SessionRecord;
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for an activity without PK. */
export function ChallengeButton({ record, style }: ChallengeButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  if (!RANKED_ACTIVITY_IDS.includes(record.activity)) return null;

  return (
    <>
      <Button
        label={t('pk.challengeFriend')}
        variant="secondary"
        size="small"
        onPress={() => setIsOpen(true)}
        style={style}
      />
      <Sheet isVisible={isOpen} title={t('pk.challengeFriend')} onClose={() => setIsOpen(false)}>
        <ChallengeComposer record={record} />
      </Sheet>
    </>
  );
}
