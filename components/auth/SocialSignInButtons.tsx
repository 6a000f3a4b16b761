import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { COLORS } from '@/constants/theme';
import { useSocialSignIn } from '@/hooks/auth/useSocialSignIn';

import { SignInErrorNotice } from './SignInErrorNotice';

export function SocialSignInButtons(): ReactElement | null {
  const { t } = useTranslation();
  const { providerIds, request } = useSocialSignIn();
  if (providerIds.length === 0) return null;

  return (
    <>
      <Row>
        <View style={styles.divider} />
        <Text variant="caption">{t('auth.or')}</Text>
        <View style={styles.divider} />
      </Row>
      <SignInErrorNotice error={request.error} />
      {providerIds.map((providerId) => (
        <Button
          key={providerId}
          variant="secondary"
          icon={`logo-${providerId}`}
          label={t(`auth.continueWith.${providerId}`)}
          disabled={request.isPending}
          isLoading={request.isPending && request.variables === providerId}
          onPress={() => request.mutate(providerId)}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  divider: { backgroundColor: COLORS.border, flex: 1, height: 1 },
});
