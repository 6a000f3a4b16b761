import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AddressField } from '@/components/auth/AddressField';
import { AuthStepScreen } from '@/components/auth/AuthStepScreen';
import { SignInErrorNotice } from '@/components/auth/SignInErrorNotice';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { emailAddressSchema } from '@/core/auth/emailAddress';
import { useAuthForm } from '@/hooks/auth/useAuthForm';
import { requestPasswordReset } from '@/lib/auth/passwordSignIn';
import type { ScreenProps } from '@/types/navigation';

export function ResetPasswordScreen({ route }: ScreenProps<{ email?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const { form, request, submitForm } = useAuthForm({
    addressSchema: emailAddressSchema,
    initialAddress: route.params?.email,
    onSubmit: ({ address }) => requestPasswordReset(address),
  });

  return (
    <AuthStepScreen title={t('auth.reset.title')}>
      <Text color="textSecondary">{t('auth.reset.message')}</Text>
      <AddressField control={form.control} returnKeyType="send" onSubmitEditing={submitForm} />
      <SignInErrorNotice error={request.error} />
      {request.isSuccess && (
        <Notice tone="success" message={t('auth.reset.sent', { email: request.variables.address })} />
      )}
      <Button
        variant={request.isSuccess ? 'secondary' : 'primary'}
        label={t(request.isSuccess ? 'auth.reset.sendAgain' : 'auth.reset.send')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
    </AuthStepScreen>
  );
}
