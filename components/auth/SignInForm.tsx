import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { SPACING } from '@/constants/theme';
import { SIGN_IN_METHODS, type SignInMethod, useSignInForm } from '@/hooks/auth/useSignInForm';

import { AddressField } from './AddressField';
import { PasswordField } from './PasswordField';
import { SignInErrorNotice } from './SignInErrorNotice';

const PASSWORD_LINKS = [
  { routeName: 'ResetPassword', labelKey: 'auth.forgotPassword' },
  { routeName: 'SignUp', labelKey: 'auth.createAccount' },
] as const;

export function SignInForm(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [method, setMethod] = useState<SignInMethod>('code');
  const { form, request, submitForm } = useSignInForm(method, (target) =>
    navigation.navigate('VerifyCode', { target }),
  );
  const usesPassword = method === 'password';

  return (
    <Card style={styles.card}>
      <SegmentedControl
        label={t('auth.method.label')}
        options={SIGN_IN_METHODS.map((value) => ({ value, label: t(`auth.method.${value}`) }))}
        value={method}
        onChange={(nextMethod) => {
          setMethod(nextMethod);
          form.reset(form.getValues());
          request.reset();
        }}
      />
      <AddressField
        control={form.control}
        acceptsPhoneNumber={!usesPassword}
        returnKeyType={usesPassword ? 'next' : 'send'}
        onSubmitEditing={usesPassword ? () => form.setFocus('password') : submitForm}
      />
      {usesPassword && <PasswordField control={form.control} onSubmitEditing={submitForm} />}
      <SignInErrorNotice error={request.error} />
      <Button
        label={t(usesPassword ? 'auth.signIn' : 'auth.sendCode')}
        isLoading={request.isPending}
        onPress={submitForm}
      />
      {usesPassword && (
        <Row justify="space-between" gap="xs" style={styles.links}>
          {PASSWORD_LINKS.map(({ routeName, labelKey }) => (
            <Button
              key={routeName}
              variant="plain"
              size="small"
              label={t(labelKey)}
              style={styles.link}
              onPress={() =>
                navigation.navigate(routeName, { email: form.getValues('address') || undefined })
              }
            />
          ))}
        </Row>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  links: { flexWrap: 'wrap', marginVertical: -SPACING.sm },
  link: { paddingHorizontal: SPACING.xs },
});
