import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';

import { WeightSheet } from './WeightSheet';

export function AddWeightButton({ variant }: { variant?: ButtonVariant }): ReactElement {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <>
      <Button
        label={t('health.weight.add')}
        icon="add"
        variant={variant}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <WeightSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
