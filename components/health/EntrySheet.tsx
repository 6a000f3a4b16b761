import { useMutation } from '@tanstack/react-query';
import type { ReactElement, ReactNode } from 'react';
import { useFormState, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Row } from '@/components/ui/Row';
import { Sheet } from '@/components/ui/Sheet';
import { confirmDeletion } from '@/lib/ui/confirmDeletion';

interface EntrySheetProps<Values extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Values, unknown, Output>;
  onSave(values: Output): Promise<void>;
  /** Absent for a new entry. */
  onDelete?(): Promise<void>;
  onClose(): void;
  children(submitForm: () => void): ReactNode;
}

/** The form of a meal or weight entry. A failed write keeps it open with what was typed. */
export function EntrySheet<Values extends FieldValues, Output>({
  title,
  form,
  onSave,
  onDelete,
  onClose,
  children,
}: EntrySheetProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { isDirty } = useFormState({ control: form.control });
  const {
    mutate: runWrite,
    isPending,
    isError,
  } = useMutation({
    mutationFn: (writeEntry: () => Promise<void>) => writeEntry(),
    onSuccess: () => onClose(),
  });
  const submitForm = (): void => void form.handleSubmit((values) => runWrite(() => onSave(values)))();

  async function requestDeletion(deleteEntry: () => Promise<void>): Promise<void> {
    const isConfirmed = await confirmDeletion(t('health.deleteTitle'), t('health.deleteMessage'));
    if (isConfirmed) runWrite(deleteEntry);
  }

  return (
    <Sheet
      isVisible
      title={title}
      hasUnsavedChanges={isDirty}
      onClose={onClose}
      footer={
        <>
          {isError && <Notice tone="error" message={t('common.saveFailed')} />}
          <Row>
            {onDelete && (
              <Button
                label={t('common.delete')}
                variant="danger"
                onPress={() => void requestDeletion(onDelete)}
              />
            )}
            <Button label={t('common.save')} isLoading={isPending} onPress={submitForm} style={styles.save} />
          </Row>
        </>
      }
    >
      {children(submitForm)}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  save: { flex: 1 },
});
