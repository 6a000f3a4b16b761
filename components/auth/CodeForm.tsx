import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { FONTS, SPACING } from '@/constants/theme';
import { isEmailTarget } from '@/core/auth/emailAddress';
import { CODE_LENGTH, CODE_LIFETIME_MIN } from '@/core/auth/signInCode';
import { useCodeEntry } from '@/hooks/auth/useCodeEntry';
import { describeSignInError } from '@/lib/auth/describeSignInError';

import { SignInErrorNotice } from './SignInErrorNotice';

export function CodeForm({ target }: { target: string }): ReactElement {
  const { t } = useTranslation();
  const entry = useCodeEntry(target);

  return (
    <>
      <Text color="textSecondary">
        {t('auth.code.sentTo', { length: CODE_LENGTH })}
        {'\n'}
        <Text variant="label">{target}</Text>
      </Text>
      <TextField
        label={t('auth.code.label')}
        hint={t(isEmailTarget(target) ? 'auth.code.emailHint' : 'auth.code.smsHint', {
          minutes: CODE_LIFETIME_MIN,
        })}
        error={entry.verificationError ? describeSignInError(entry.verificationError) : undefined}
        value={entry.code}
        onChangeText={entry.changeCode}
        onSubmitEditing={entry.submitCode}
        placeholder={'•'.repeat(CODE_LENGTH)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        selectTextOnFocus
        style={styles.code}
      />
      <Button
        label={t('common.continue')}
        disabled={entry.code.length < CODE_LENGTH}
        isLoading={entry.isVerifying}
        onPress={entry.submitCode}
      />
      {entry.resendDelaySec > 0 ? (
        <Text color="textSecondary" align="center" style={styles.countdown}>
          {t('auth.code.resendIn', { seconds: entry.resendDelaySec })}
        </Text>
      ) : (
        <Button
          variant="secondary"
          label={t('auth.code.resend')}
          isLoading={entry.isResending}
          onPress={entry.resendCode}
        />
      )}
      <SignInErrorNotice error={entry.resendError} />
      {entry.wasResent && <Notice tone="success" message={t('auth.code.resent')} />}
    </>
  );
}

const styles = StyleSheet.create({
  code: { fontFamily: FONTS[900], fontSize: 32, letterSpacing: 10, minHeight: 72, textAlign: 'center' },
  countdown: { fontVariant: ['tabular-nums'], paddingVertical: SPACING.lg },
});
