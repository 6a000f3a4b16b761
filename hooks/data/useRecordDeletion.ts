import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { RecordType } from '@/core/sync/recordTypes';
import { deleteRecord } from '@/lib/db/recordStore';
import { confirmDeletion } from '@/lib/ui/confirmDeletion';
import { showToast } from '@/lib/ui/toast';

/**
 * The returned function asks for confirmation, deletes the record that the screen shows and goes back.
 * `textKey` is the translation prefix of `title`, `message` and `done`.
 */
export function useRecordDeletion(type: RecordType, id: string, textKey: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { mutate } = useMutation({
    async mutationFn() {
      if (!(await confirmDeletion(t(`${textKey}.title`), t(`${textKey}.message`)))) return;
      await deleteRecord(type, id);
      showToast(t(`${textKey}.done`));
      navigation.goBack();
    },
    onError: () => showToast(t('common.saveFailed'), 'error'),
  });
  return () => mutate();
}
