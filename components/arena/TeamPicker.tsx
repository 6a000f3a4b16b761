import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup } from '@/components/ui/ListGroup';
import { Notice } from '@/components/ui/Notice';
import { OptionPicker } from '@/components/ui/OptionPicker';
import { TINTS } from '@/constants/theme';

interface TeamPickerProps {
  teams: readonly { id: string; name: string }[];
  /** Null when the user has no team. */
  teamId: string | null;
  onChange(teamId: string): void;
}

export function TeamPicker({ teams, teamId, onChange }: TeamPickerProps): ReactElement {
  const { t } = useTranslation();
  if (teamId === null) return <Notice tone="warning" message={t('arena.create.noTeam')} />;

  return (
    <ListGroup>
      <OptionPicker
        variant="row"
        icon="shield"
        tint={TINTS.violet}
        label={t('arena.create.team')}
        options={teams.map(({ id, name }) => ({ value: id, label: name }))}
        value={teamId}
        onChange={onChange}
      />
    </ListGroup>
  );
}
