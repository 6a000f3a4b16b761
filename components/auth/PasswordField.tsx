import { type ReactElement, useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/ui/FormTextField';
import { IconButton } from '@/components/ui/IconButton';
import { PASSWORD_LENGTH_RANGE } from '@/core/auth/password';
import type { AuthFormValues } from '@/hooks/auth/useAuthForm';

interface PasswordFieldProps {
  control: Control<AuthFormValues>;
  isNewPassword?: boolean;
  onSubmitEditing(): void;
}

export function PasswordField({ isNewPassword = false, ...props }: PasswordFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      label={t('auth.password')}
      hint={isNewPassword ? t('auth.passwordHint', { minimum: PASSWORD_LENGTH_RANGE.minimum }) : undefined}
      errorValues={PASSWORD_LENGTH_RANGE}
      secureTextEntry={!isVisible}
      autoComplete={isNewPassword ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="go"
      trailing={
        <IconButton
          variant="plain"
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'auth.hidePassword' : 'auth.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
