import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LOGO_ART } from '@/assets/art/logo';
import { SignInForm } from '@/components/auth/SignInForm';
import { SocialSignInButtons } from '@/components/auth/SocialSignInButtons';
import { Artwork } from '@/components/ui/Artwork';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { SPACING } from '@/constants/theme';

/** Below this height the logo would push the form under the keyboard. */
const MIN_WINDOW_HEIGHT_FOR_LOGO = 720;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();

  return (
    <Screen contentStyle={styles.content}>
      <View style={styles.brand}>
        {height >= MIN_WINDOW_HEIGHT_FOR_LOGO && <Artwork art={LOGO_ART} size={96} />}
        <Text role="heading" variant="hero">
          {t('common.appName')}
        </Text>
        <Text color="textSecondary" align="center">
          {t('auth.tagline')}
        </Text>
      </View>
      <SignInForm />
      <SocialSignInButtons />
      <Text variant="caption" align="center" style={styles.privacy}>
        {t('auth.privacy')}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { maxWidth: 460 },
  brand: { alignItems: 'center', gap: SPACING.xs, paddingBottom: SPACING.md, paddingTop: SPACING.xxl },
  privacy: { marginTop: 'auto', paddingTop: SPACING.md },
});
