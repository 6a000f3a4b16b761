import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import type { AuthFormValues } from '@/hooks/auth/useAuthForm';

interface AddressFieldProps {
  control: Control<AuthFormValues>;
  acceptsPhoneNumber?: boolean;
  returnKeyType: 'next' | 'send';
  onSubmitEditing(): void;
}

export function AddressField({ acceptsPhoneNumber = false, ...props }: AddressFieldProps): ReactElement {
  const { t } = useTranslation();

  return (
    <FormTextField
      name="address"
      label={t(acceptsPhoneNumber ? 'auth.emailOrPhone' : 'auth.email')}
      hint={acceptsPhoneNumber ? t('auth.targetHint') : undefined}
      inputMode="email"
      autoComplete="username"
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      {...props}
    />
  );
}
