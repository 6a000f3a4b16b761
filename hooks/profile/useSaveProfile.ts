import { useTranslation } from 'react-i18next';

import type { Profile } from '@/core/schemas/profile';
import { saveProfile } from '@/lib/db/profileStore';
import { showToast } from '@/lib/ui/toast';

/** For controls that save at once. A failure is shown as a toast. */
export function useSaveProfile(): (changes: Partial<Profile>) => void {
  const { t } = useTranslation();
  return (changes) => void saveProfile(changes).catch(() => showToast(t('common.saveFailed'), 'error'));
}
