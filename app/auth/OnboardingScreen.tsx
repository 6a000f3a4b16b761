import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { signOutUser } from '@/lib/auth/signOutUser';
import { completeOnboarding } from '@/lib/account/completeOnboarding';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm({});
  const submitForm = (): void => form.submitForm(completeOnboarding);

  return (
    <Screen
      title={t('profile.onboardingTitle')}
      subtitle={t('profile.onboardingSubtitle')}
      headerRight={
        <Button
          label={t('settings.signOut.action')}
          variant="plain"
          size="small"
          onPress={() => void signOutUser()}
        />
      }
      footer={<Button label={t('common.continue')} isLoading={form.isSubmitting} onPress={submitForm} />}
    >
      <ProfileFields form={form} onSubmit={submitForm} />
    </Screen>
  );
}
