import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AuthStepScreen } from '@/components/auth/AuthStepScreen';
import { CodeForm } from '@/components/auth/CodeForm';
import { EmptyState } from '@/components/ui/EmptyState';
import { createTargetSchema } from '@/core/auth/signInTarget';
import type { ScreenProps } from '@/types/navigation';

export function VerifyCodeScreen({ route }: ScreenProps<{ target: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const target = createTargetSchema().safeParse(route.params?.target).data;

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
