import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { AuthStepScreen } from '@/components/auth/AuthStepScreen';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { emailAddressSchema } from '@/core/auth/emailAddress';
import type { ScreenProps } from '@/types/navigation';

/** A link can set the parameter, so the screen shows nothing but an address or a number. */
const targetParameterSchema = z.union([emailAddressSchema, z.string().regex(/^\+[\d ]{6,24}$/)]);

export function VerifyCodeScreen({ route }: ScreenProps<{ target: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = targetParameterSchema.safeParse(route.params?.target).data;

  return (
    <AuthStepScreen title={t('auth.code.title')}>
      {target ? (
        <CodeForm target={target} />
      ) : (
        <EmptyState
          icon="mail-outline"
          title={t('auth.code.missingTitle')}
          message={t('auth.input.targetMissing')}
          action={{
            label: t('auth.signIn'),
            onPress: () => navigation.navigate('SignIn', undefined, { pop: true }),
          }}
        />
      )}
    </AuthStepScreen>
  );
}
