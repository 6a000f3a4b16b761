import { useNavigation } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ProfileFields } from '@/components/profile/ProfileFields';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { ProfileDetails } from '@/core/schemas/profile';
import { useProfile } from '@/hooks/profile/useProfile';
import { useProfileForm } from '@/hooks/profile/useProfileForm';
import { useUnsavedChangesGuard } from '@/hooks/ui/useUnsavedChangesGuard';
import { saveProfileEdit } from '@/lib/account/saveProfileEdit';
import { showToast } from '@/lib/ui/toast';

export function EditProfileScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [initialProfile] = useState(useProfile());
  const form = useProfileForm(initialProfile);
  const disableGuard = useUnsavedChangesGuard(form.isDirty);

  async function saveDetails(details: ProfileDetails): Promise<void> {
    await saveProfileEdit(initialProfile, details);
    disableGuard();
    showToast(t('common.saved'));
    navigation.goBack();
  }
  const submitForm = (): void => form.submitForm(saveDetails);

  return (
    <Screen
      title={t('profile.editTitle')}
      footer={<Button label={t('common.save')} isLoading={form.isSubmitting} onPress={submitForm} />}
    >
      <ProfileFields form={form} onSubmit={submitForm} />
    </Screen>
  );
}
