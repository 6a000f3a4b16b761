import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityArtwork } from '@/components/history/ActivityArtwork';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { useContent } from '@/hooks/data/useContent';
import { localizeText } from '@/lib/content/localizeText';
import { formatNumber } from '@/lib/format';
import { formatCountUnit } from '@/lib/session/formatUnit';

interface TaskTemplateListProps {
  isDisabled: boolean;
  onSelect(templateId: string): void;
}

export function TaskTemplateList({ isDisabled, onSelect }: TaskTemplateListProps): ReactElement | null {
  const { t } = useTranslation();
  const templates = useContent('teamTasks');
  if (templates.length === 0) return null;

  return (
    <>
      <SectionHeader title={t('teams.tasks.templates')} />
      <ListGroup>
        {templates.map(({ id, name, activity, targetCount, durationDays }) => (
          <ListRow
            key={id}
            title={localizeText(name)}
            subtitle={`${formatNumber(targetCount)} ${formatCountUnit(activity, targetCount)} · ${t('teams.tasks.days', { count: durationDays })}`}
            leading={<ActivityArtwork activityId={activity} size={36} />}
            testID={`task-template-${id}`}
            trailing={
              <Button
                label={t('common.start')}
                variant="secondary"
                size="small"
                disabled={isDisabled}
                onPress={() => onSelect(id)}
              />
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
