import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { getDatabase } from '@/lib/db/currentDatabase';
import { createExport, EXPORT_SCOPES, type ExportScope } from '@/lib/export/createExport';
import { FILE_EXPORTER } from '@/lib/export/fileExporter';

async function exportData(scope: ExportScope): Promise<void> {
  await FILE_EXPORTER.exportFile(
    await getDatabase().read((executor) => createExport(executor, scope, new Date())),
  );
}

export function ExportRow(): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const mutation = useMutation({ mutationFn: exportData });
  return (
    <>
      <ListRow icon="download" title={t('settings.export.title')} onPress={() => setIsOpen(true)} />
      <Sheet isVisible={isOpen} title={t('settings.export.title')} onClose={() => setIsOpen(false)}>
        <Text color="textSecondary">{t('settings.export.hint')}</Text>
        {mutation.isError && <Notice tone="error" message={t('settings.export.failed')} />}
        {EXPORT_SCOPES.map((scope) => (
          <Button
            key={scope}
            label={t(`settings.export.${scope}`)}
            variant="secondary"
            disabled={mutation.isPending}
            isLoading={mutation.isPending && mutation.variables === scope}
            onPress={() => mutation.mutate(scope)}
          />
        ))}
      </Sheet>
    </>
  );
}
