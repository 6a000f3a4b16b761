import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonVariant } from '@/components/ui/Button';

export function AddWeightButton(props: { variant?: ButtonVariant; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  return <Button label={t('health.weight.add')} icon="add" {...props} />;
}
