import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField } from '@/components/auth/AddressField';
import { AuthStepScreen } from '@/components/auth/AuthStepScreen';
import { PasswordField } from '@/components/auth/PasswordField';
import { SignInErrorNotice } from '@/components/auth/SignInErrorNotice';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { emailAddressSchema } from '@/core/auth/emailAddress';
import { newPasswordSchema } from '@/core/auth/password';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { signUpWithPassword } from '@/lib/auth/passwordSignIn';
import type { ScreenProps } from '@/types/navigation';

export function SignUpScreen({ route }: ScreenProps<{ email?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { form, request, submitForm } = useAuthForm({
    addressSchema: emailAddressSchema,
    passwordSchema: newPasswordSchema,
    initialAddress: route.params?.email,
    onSubmit: ({ address, password }) => signUpWithPassword(address, password),
  });

  return (
    <AuthStepScreen title={t('auth.createAccount')}>
      <Text color="textSecondary">{t('auth.signUpMessage')}</Text>
      <AddressField
        control={form.control}
        returnKeyType="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField control={form.control} isNewPassword onSubmitEditing={submitForm} />
      <SignInErrorNotice error={request.error} />
      <Button label={t('auth.signUp')} isLoading={request.isPending} onPress={submitForm} />
    </AuthStepScreen>
  );
}
