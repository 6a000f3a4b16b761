import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { createProfile } from '@/core/schemas/profile';
import { useProfileForm } from '@/hooks/useProfileForm';
import { signOutUser } from '@/lib/auth/signOutUser';
import { saveProfile } from '@/lib/db/profileStore';

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const form = useProfileForm({});
  const submitForm = (): void =>
    form.submitForm((details) => saveProfile(createProfile(details, new Date())));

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
